/** Tells the places that a visitor would go to from the gyms, offices and summits that the tourism service also lists. */
import type { Place } from '../../model/place';

/** `minor` places are real sights of mostly local interest: they fill a day where there is little else. */
export type Appeal = 'wanted' | 'minor' | 'unwanted';

const anyOf = (...patterns: string[]): RegExp => new RegExp(patterns.join('|'));

/** Leisure sports, festivals, courses, lodging: they need a booking, gear or a whole day. */
const UNWANTED_TYPES = new Set(['15', '25', '28', '32']);

/** Prefixes of the service's old `cat3` codes and of its new classes. */
const UNWANTED_CATEGORY = anyOf(
  '^A01010[1-4]', // national parks and mountains
  '^A01010[69]', // recreational forests, valleys
  '^A010110', // mineral springs
  '^A010113', // islands
  '^A02020[2-5]', // resort zones, spas, saunas, health centres
  '^A020208', // boat tours and their piers
  '^A0204(04|10)', // power stations, depots and factories
  '^A02060[46-9]', // convention centres, theatres, cultural centres, libraries
  '^A02061[1-4]', // training halls, cinemas, schools
  '^A03', // leisure sports
  '^(AC|C01|EV|LS)', // lodging, courses, events, leisure sports
  '^FD04', // bars
  '^EX05', // spas and clinics
);

const MINOR_CATEGORY = anyOf(
  '^A010118', // rivers and reservoirs
  '^A01020', // single trees and rocks
  '^A02010[459]', // old houses, birthplaces, places of worship
  '^A02030[1-4]', // farm stays and workshops
  '^A0204', // industrial sites
  '^A02050[124]', // bridges, monuments, statues
);

const UNWANTED_SIGHT_NAME = anyOf(
  // Offices, schools and halls
  '도서관|문화원|회관|센터|구청|시청|군청|청사|사무소|안내소|홍보관|라운지|방송국|연구[소원]|교육|연수원|수련|학습|학교|캠퍼스|재단|협회|조합|주식회사|㈜|법인|공사$',
  '아트홀|극장|씨어터|시어터|시네마|공연장|예술의 ?전당|문화의 ?전당|국악[당관]|국악원|음악당|컨벤션|놀이마당|스퀘어$|전수관|문화의 ?집|콘서트|홀$',
  // Sport, baths and beds
  '체육|운동장|경기장|스포츠|레포츠|레저|수영장|물놀이|워터파크|오션플레이|썰매|스키|골프|낚시|승마|야구장|축구장|아레나|스타디움|클럽|서핑|요트|카지노|어드벤처|액티브|항공|잠수함',
  '온천|스파(?!크)|사우나|찜질|숯가마|테라피|힐링|의원$|병원|클리닉|호텔|조선왕가|리조트|콘도|펜션|캠핑|야영|글램핑|휴양림|[산삼]림욕장|스테이',
  // Made for children or for booked groups
  '어린이|키즈|유아|청소년|놀이터|체험|농원|농장|팜$|공방|정보화 ?마을|투어|상상나라|숲체원|치유의 ?숲|애견|도그',
  // Areas, long trails and transport, whose pin is no place to stand
  '특구|슬로시티|운탄고도|둔치|관광단지|국립공원|도립공원|군립공원|지질공원$|지구$|순례길|\\d길|해안로$|코스|구간|둘레길|자락길|올레|누리길|트레일|등산|자전거|도로$|드라이브|계곡|약수',
  '터미널|선착장|유람선|크루즈|여객|휴게소|주차장|[열어]차$|인쇄거리|오토바이|침구|발전소|공장$|도매|매장$|백화점|아울렛|면세|상가$|지하|[^서정]점$',
  // Worth seeing only after dark
  '분수|야경|천문대|빛축제|빛의 숲|라이트|판타지아|포차|포장마차|노가리|막걸리',
  // Graves, and markers where a building once stood
  '묘$(?<!종묘|문묘|동묘)|묘역|묘소|묘지|현충|충혼|위령|추모|[ 집장궁관고]터$|[념적덕도허려망전래]비$|비각$|정려|효자|열녀|묘석',
);

/** A summit, a Jeju cone or an island, as a whole: 인왕산, 수리봉, 새별오름, 비양도, 밤섬. */
const LANDFORM_NAME =
  /(?<!동|유|부|울|서|마|군|아|안|익|논|양|경|오|괴|예|금|일)산$|봉$|오름$|고개$|(?<![보철인복효])도$|섬$/;

/** Categories that hold only sights: nature, history, parks, streets, landmarks, museums and markets. */
const SIGHT_CATEGORY = /^(A01|A0201|A020207|A020306|A0205|A02060[125]|A0401|VE07)/;

/** Names that say what there is to see. A brand name with no such word or category could be any business. */
const SIGHT_NAME = anyOf(
  '박물관|미술관|[시념학사록태물]관|뮤지[엄움]|갤러리|아쿠아리움|동물원|식물원|수목원|정원|공원|숲|전망|타워|스카이워크|케이블카',
  '마을|거리|골목|시장|광장|한옥|성당|유적|촬영|세트장|해수욕장|해변|해안|포구|등대|폭포|호수|습지|동굴|다리|책방|서점',
  '[길궁릉묘성문루정당각대사암항교호촌]$|서원|[고종]택|가옥|생가|옛집|고분|석탑',
);

const MINOR_SIGHT_NAME = anyOf(
  '향교|서원|서당|사당|영당|재실|정사$|[고종]택|고가$|가옥|생가|교회|성지$|[사암]$|(?<!한옥|벽화|문화|민속)마을$|사지|석탑|석불|[입좌]상|불상|당간|부도|고분|지석묘|고인돌|산성|봉수',
  '동상|[념]탑|나무$|바위$|저수지|대교$|근린|소공원|쉼터|광장$|갤러리|화랑|기념관|문학관|책방|서점|문고',
);

const UNWANTED_FOOD_NAME = anyOf(
  '뷔페|웨딩|컨벤션|구내식당|휴게소|푸드코트|정육점|포차|주점|호프|이자카야|와인바|펍|브루어리|브루잉|양조장|맥주|보신탕|영양탕|키즈|애견|펫|애니멀|서프',
);

/** A section of a long trail is named after it: `[대부해솔길] 3코스`. */
const TRAIL_SECTION = /^\[.*(길|코스).*\]/;

/** A market that is held only on some dates says so in its name: `풍각장 (1, 6일)`. */
const PERIODIC_MARKET = /\d ?일 ?[),]|[5오]일 ?(시?장)|야시장|새벽시장|번개시장|주말|토요/;

/** Addresses on the islands that only a boat reaches. */
const FERRY_ISLAND = anyOf(
  '남이섬길|우도면|추자면|가파[로리]|마라[로리]|비양[도리]|울릉군|옹진군 (?!영흥)|삼산면 (서검|미법)|서도면',
  '외도길|지심도|장사도|한산면|욕지면|사량면|오천면 (삽시|원산도리|외연|호도|녹도)|위도면|흑산면|청산면 청산로|보길면|삼산면 거문',
);

/** The travel rule cannot see water, so no place beyond a ferry is a filler, not even a starter place. */
export function isAcrossWater({ address }: Pick<Place, 'address'>): boolean {
  return address !== null && FERRY_ISLAND.test(address);
}

/** A name without its bracketed notes: `신흥사(영천)` is `신흥사`. */
export function bareName(name: string): string {
  return name.replace(/\s*[([].*?[)\]]\s*/g, ' ').trim();
}

export function appealOf({ kind, name, names, cat3, contentTypeId }: Place): Appeal {
  const category = cat3 ?? '';
  if (UNWANTED_TYPES.has(contentTypeId ?? '') || UNWANTED_CATEGORY.test(category)) return 'unwanted';
  if (kind !== 'sight') return UNWANTED_FOOD_NAME.test(name) ? 'unwanted' : 'wanted';
  const bare = bareName(name);
  if (!SIGHT_CATEGORY.test(category) && !names.en && !SIGHT_NAME.test(bare)) return 'unwanted';
  if (
    TRAIL_SECTION.test(name) ||
    UNWANTED_SIGHT_NAME.test(bare) ||
    LANDFORM_NAME.test(bare) ||
    PERIODIC_MARKET.test(name)
  )
    return 'unwanted';
  return MINOR_CATEGORY.test(category) || MINOR_SIGHT_NAME.test(bare) ? 'minor' : 'wanted';
}

const MUSEUM_CATEGORY = /^(A02060[1235]|VE07)/;
const MUSEUM_NAME = /박물관|미술관|기념관|전시관|과학관|문학관|역사관|뮤지엄|뮤지움|갤러리/;

export function isMuseum({ kind, name, cat3 }: Place): boolean {
  return kind === 'sight' && (MUSEUM_CATEGORY.test(cat3 ?? '') || MUSEUM_NAME.test(name));
}
