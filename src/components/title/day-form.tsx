import { EARLIEST_START, LATEST_START, lengthSchema, type StartPlace } from '@kfan/core';
import { View } from '@tamagui/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, Row, Section } from '@/components/ui/group';
import { Segments } from '@/components/ui/segments';
import { useFormat } from '@/hooks/use-format';
import type { DayChoices, Picks } from '@/lib/day-choices';
import { tryStoring } from '@/lib/try-storing';
import { changeSettings } from '@/store/use-settings';
import { DateStrip } from './date-strip';
import { DateTimeField } from './date-time-field';
import { StartPlaceSheet } from './start-place-sheet';

type Props = { choices: DayChoices; startPlace?: StartPlace; onPick: (picks: Partial<Picks>) => void };

export function DayForm({ choices, startPlace, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [pickingPlace, setPickingPlace] = useState(false);
  return (
    <Section title={t('title.yourDay')}>
      <Group>
        <View py={10}>
          <Segments
            label={t('title.length')}
            options={lengthSchema.options.map((value) => ({
              value,
              label: t(`title.${value}`),
              hint: t(`title.${value}Hint`),
            }))}
            value={choices.length}
            onChange={(length) => onPick({ length })}
          />
        </View>
        <Row
          icon={MapPin}
          title={t('title.from')}
          description={startPlace && format.name(startPlace.names)}
          onPress={() => setPickingPlace(true)}
        />
        <View pb={12}>
          <Row
            icon={CalendarDays}
            title={t('title.date')}
            trailing={
              <DateTimeField
                mode="date"
                label={t('title.date')}
                value={choices.date}
                min={choices.dates[0]?.date}
                max={choices.dates.at(-1)?.date}
                onChange={(date) => onPick({ date })}
              />
            }
          />
          <DateStrip dates={choices.dates} value={choices.date} onChange={(date) => onPick({ date })} />
        </View>
        <Row
          icon={Clock}
          title={t('title.startTime')}
          description={t('title.koreaTime')}
          trailing={
            <DateTimeField
              mode="time"
              label={t('title.startTime')}
              value={choices.startTime}
              min={EARLIEST_START}
              max={LATEST_START}
              onChange={(startTime) => onPick({ startTime })}
            />
          }
        />
      </Group>
      <StartPlaceSheet
        open={pickingPlace}
        onClose={() => setPickingPlace(false)}
        onPick={({ id }) => {
          setPickingPlace(false);
          tryStoring(() => changeSettings({ startPlaceId: id }));
        }}
      />
    </Section>
  );
}
