import type { Keyword, Lexeme, Mark } from '../token';

const WORDS: [Keyword | Mark, string][] = [
  [
    'neverClosed',
    '(?:연중|년중)? ?무휴|휴[무관장]일? ?없[음이]|쉬는 ?날 ?없[음이]|open all year(?:[ -]round)?|n/a|365일',
  ],
  ['suspended', '(?:^|일반인? ?)비공개|휴[무관업장] ?중(?:[이입으]|(?![가-힣]))|폐업|temporarily closed'],
  [
    'always',
    String.raw`(?<![평비해기이출운입])[상항]시(?![간설장]| ?(?:예약|변동|접수))|24 ?시간|[연년]중 ?(?:개방|이용(?! ?시간))|제한 ?없음|24 ?h(?:ou)?rs?|24/7|always open|open all day|종일 ?개방`,
  ],
  ['lunch', '점심 ?시간|중식 ?시간|lunch (?:break|time|hours?)'],
  [
    'break',
    '(?:재료 ?)?준비 ?(?:시간|중|[가-힣]{0,2}(?= ?[0-9]))|브[레래]이?크(?: ?타임)?|휴[게식계] ?(?:시간|타임)?(?![소실공])|쉬는 ?(?:시간|타임)|(?:정비|청소|소독|점검|방역|환기) ?시간|(?<![a-z])b[./]t(?![a-z])|preparation(?= time| hour)|closed for lunch|break(?: ?times?|s)?(?!fast)',
  ],
  [
    'entry',
    String.raw`마지막 ?(?:주[문무]|입장|차(?![가-힣]))|최종 ?출입|이후 ?입장 ?(?:불가|금지|제한)|출입 ?신청|(?:라스트 ?)?오더|라스트|(?:주방|식사) ?마감|(?:이전(?:까지)? ?)입장|box office|ticket (?:booth|office)|\bl\.?o\b\.?|(?<!일일 ?)입장(?![료권])|입산|매표|발권|주문|입관|입차|탑승|접수|last (?:orders?|entry|admission|call|boarding)|admissions?|entry|ticket(?:ing|s)?`,
  ],
  ['checkIn', '입[실촌]|(?<![가-힣])입[영소]|체크 ?인|check[ -]?in'],
  ['checkOut', '퇴[실촌영소]|체크 ?아웃|check[ -]?out'],
  ['lodging', '숙박|숙소|객실|야영|캠핑|펜션|숲속의 ?집|휴양관|카라반|글램핑|accommodations?|camping|lodging'],
  ['sometimes', '격주|비정기적?|부정기적?|불규칙적?|유동적|가능성|수 ?있|every other|irregular|(?:once|twice) a month'],
  ['houseRule', '(?:예약|포장|배달|주차|수영|입수|취사|낚시|단체 ?관람)[이가은는]? ?(?:불가|금지|통제)'],
  ['partOfDay', '오전|오후'],
  [
    'nextWorkingDay',
    '(?:다음 ?날?|익일|이후)의? ?(?:첫 ?(?:번 ?째)? ?)?(?:평일|비공휴일)|(?:next|following) (?:weekday|business day|working day|non-holiday)',
  ],
  ['nextDay', '다음 ?날|익일|(?:next|following) day|day after'],
  [
    'closed',
    '휴[무관장업원점]일?|정기 ?휴일|쉬는 ?날|미운영|미개방|(?:운영|영업|개방) ?(?:안 ?함|하지 ?않)|(?:운영|영업) ?중[지단]|불가|금지|통제|closed',
  ],
  ['excluding', '[을를] ?제외한|제외한|except(?: for| on)?|excluding'],
  ['except', '제외'],
  [
    'if',
    String.raw`경우|겹[치칠친]|falling|중복|(?<=일|휴)이?면|일 ?때|(?<=휴일 ?)때|(?<=휴일일? ?)시(?![가-힣])|\bif\b|\bwhen\b|\bunless\b`,
  ],
  ['varies', '상이|다름|다르|달라|varies|vary'],
  ['none', String.raw`없[음이다습]|\bno\b|\bnone\b`],
  ['open', String.raw`정상|개관(?!기념)|개방|개장|운영|영업|가능|\bopens?\b`],
  ['until', String.raw`까지|마감|종료|폐[장관]|\buntil\b|closes(?: at)?`],
  ['only', String.raw`(?<=요일|주말|평일|휴일)에?만|\bonly\b`],
  ['weekly', '매주'],
  ['line', String.raw`\n|[-|;•○●◦▶▷■□◎]`],
  ['list', String.raw`[,·&+]|및|\band\b`],
  ['slash', '/'],
  ['note', '[※*]|\\[공통(?: ?사항)?\\]|(?<![가-힣])단(?=[, ]),?'],
  ['(', String.raw`\(`],
  [')', String.raw`\)`],
  ['[', String.raw`[\[<【]`],
  [']', String.raw`[\]>】]`],
];

/** `단축운영 09:00~17:00`: just before a time, these describe the place's own hours and name no facility. */
const HOURS_LABEL = String.raw`(?:(?<!공)연장|단축|문화가 ?있는 ?날)(?= ?(?:운영|영업|개[장관방])? ?(?:기간|시간)?[ :(]*\d)`;

export const WORD_LEXEMES: Lexeme[] = [
  ...WORDS.map(([kind, pattern]): Lexeme => [pattern, () => [{ kind }]]),
  [HOURS_LABEL, () => []],
];

/** Words that say nothing about when or where. Whatever else no lexeme claims may be the name of a facility. */
export const FILLER =
  /시간|적용|이용|관람|출입|정기|매[월달년]|연중|기간|기준|기본|일반|일일|입장|그리고|또는|^분?전(?![시망])|^ ?중 ?$|점심|저녁|중식|석식|(?<!브)런치|디너|아침|조식|주간|평상?시|타임|분? ?간격|\d+ ?(?:회차?|부|차)|부터|에는|[은는이가에의을를과와그인일만도함됨로]|\b(?:hours?|operating|opening|business|season|time|lunch|dinner|every|each|month|the|of|on|is|a|at|from|to|or|in|during)\b|[^가-힣a-z]/g;
