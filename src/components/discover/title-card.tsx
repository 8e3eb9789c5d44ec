import { cityOf, type Title } from '@kfan/core';
import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CornerLabel } from '@/components/ui/corner-label';
import { Panel } from '@/components/ui/panel';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useFormat } from '@/hooks/use-format';
import { TitleCover } from './title-cover';

export const CARD_MARGIN = 4;

export const TitleCard = memo(function TitleCard({ title }: { title: Title }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Tap
      testID={`title-${title.id}`}
      onPress={() => router.push(`/title/${title.id}`)}
      style={{ flex: 1, padding: CARD_MARGIN }}
    >
      <Panel grow={1} overflow="hidden" rounded={14}>
        <View height={124}>
          <TitleCover title={title} />
          {title.outsideCapital && <CornerLabel corner="bottomLeft" text={t('discover.outsideCapital')} />}
        </View>
        <YStack grow={1} p={8} gap={2} justify="space-between">
          <Txt kind="row" fontSize={12} lineHeight={16} minH={32} numberOfLines={2}>
            {format.text(title.names)}
          </Txt>
          <Txt kind="small" fontSize={11} lineHeight={15}>
            {`${format.text(cityOf(title).names)}\n${t('discover.spots', { count: title.spotIds.length })}`}
          </Txt>
        </YStack>
      </Panel>
    </Tap>
  );
});
