import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useFormat } from '@/hooks/use-format';
import type { DayChoices } from '@/lib/day-choices';

type Props = { dates: DayChoices['dates']; value: string; onChange: (date: string) => void };

/** The eleven dates side by side. The system's picker cannot mark those on which the fan spots are closed. */
export function DateStrip({ dates, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <XStack role="radiogroup" aria-label={t('title.date')} gap={6}>
        {dates.map(({ date, open }, index) => {
          const chosen = date === value;
          const words = [index === 0 && t('title.today'), format.date(date), !open && t('title.closedDay')];
          return (
            <Tap
              key={date}
              role="radio"
              aria-checked={chosen}
              aria-label={words.filter(Boolean).join(', ')}
              onPress={() => onChange(date)}
            >
              <YStack
                grow={1}
                minW={50}
                px={8}
                py={6}
                rounded={14}
                items="center"
                justify="center"
                bg={chosen ? '$accent' : open ? '$inset' : '$warningSoft'}
              >
                <Txt kind="tiny" color={chosen ? '$onAccent' : '$muted'}>
                  {index === 0 ? t('title.today') : format.weekday(date)}
                </Txt>
                <Txt kind="heading" color={chosen ? '$onAccent' : '$color'}>
                  {Number(date.slice(8))}
                </Txt>
                {!open && (
                  <Txt kind="tiny" color={chosen ? '$onAccent' : '$warning'}>
                    {t('title.closedDay')}
                  </Txt>
                )}
              </YStack>
            </Tap>
          );
        })}
      </XStack>
    </ScrollView>
  );
}
