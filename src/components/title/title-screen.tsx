import { cityOf, spotsOf, startPlaceById, type Title } from '@kfan/core';
import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceName } from '@/components/course/place-name';
import { TitleCover } from '@/components/discover/title-cover';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/failure-notice';
import { Line, Notice } from '@/components/ui/notice';
import { StackPage } from '@/components/ui/page';
import { useBuild } from '@/hooks/use-build';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useOnceDrawn } from '@/hooks/use-once-drawn';
import { fetchRateAhead } from '@/hooks/use-rate';
import { dayChoices, type Picks } from '@/lib/day-choices';
import { useOnline } from '@/lib/network';
import { useSettings } from '@/store/use-settings';
import { DayForm } from './day-form';
import { ObstacleNotice } from './obstacle-notice';
import { TitleSpots } from './title-spots';

function TitleHero({ title }: { title: Title }): ReactElement {
  const format = useFormat();
  const spotNames = spotsOf(title).map((spot) => format.name(spot.names));
  return (
    <XStack gap={14} items="center">
      <View width={100} height={116} rounded={14} overflow="hidden">
        <TitleCover title={title} textSize={15} />
      </View>
      <YStack flex={1} gap={4}>
        <PlaceName names={title.names} kind="heading" />
        <Line icon={MapPin} text={format.text(cityOf(title).names)} />
        <Line icon={Heart} text={spotNames.join(' · ')} />
      </YStack>
    </XStack>
  );
}

export function TitleScreen({ title }: { title: Title }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const build = useBuild();
  const startPlaceId = useSettings((settings) => settings.startPlaceId);
  const [picks, setPicks] = useState<Picks>({ length: 'half' });
  const choices = dayChoices(title, picks, useNow());
  const { length, date, startTime, obstacle } = choices;
  useOnceDrawn(fetchRateAhead);

  const pick = (change: Partial<Picks>): void => setPicks({ ...picks, ...change });
  const start = (): void => build.start({ titleId: title.id, length, startPlaceId, date, startTime });
  const blocked = !online || (obstacle !== undefined && obstacle.kind !== 'passed');

  const footer = (
    <>
      {!online && <Notice icon={WifiOff} text={t('discover.offline')} />}
      {online && obstacle && <ObstacleNotice obstacle={obstacle} date={date} onPick={pick} />}
      {!blocked && build.error && <FailureNotice error={build.error} onRetry={start} />}
      <Button
        icon={Route}
        label={t(build.pending ? 'title.building' : 'title.build')}
        busy={build.pending}
        disabled={blocked}
        onPress={start}
      />
    </>
  );

  return (
    <StackPage title={t(`title.${title.type}`)} footer={footer}>
      <TitleHero title={title} />
      <DayForm choices={choices} startPlace={startPlaceById(startPlaceId)} onPick={pick} />
      <TitleSpots title={title} />
    </StackPage>
  );
}
