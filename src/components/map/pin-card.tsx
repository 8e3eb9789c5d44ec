import type { Stop } from '@kfan/core';
import { YStack } from '@tamagui/stacks';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Thumbnail, type PhotoFiles } from '@/components/course/photo-strip';
import { PlaceName } from '@/components/course/place-name';
import { RoundButton } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { Txt } from '@/components/ui/txt';
import { hoursText, leaveTime } from '@/lib/stop-text';

/** On a narrower screen, or with larger text, the words need the picture's room. */
const WIDTH_FOR_THUMBNAIL = 360;

type Props = { stop: Stop; date: string; photoFiles: PhotoFiles; onClose: () => void };

export function PinCard({ stop, date, photoFiles, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Panel testID="pin-card" flex={1} flexDirection="row" p={8} pr={2} gap={10} boxShadow="0 2px 12px $shadowColor">
      {width / fontScale >= WIDTH_FOR_THUMBNAIL && <Thumbnail place={stop} photoFiles={photoFiles} size={76} />}
      <YStack flex={1}>
        <Txt kind="small" fontWeight="700" color="$accent">{`${stop.arrive} – ${leaveTime(stop)}`}</Txt>
        <PlaceName names={stop.names} />
        <Txt kind="small">{hoursText(stop, date, t)}</Txt>
      </YStack>
      <YStack>
        <RoundButton icon={X} tone="quiet" label={t('map.fit')} onPress={onClose} />
      </YStack>
    </Panel>
  );
}
