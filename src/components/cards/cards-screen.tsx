import { View } from '@tamagui/core';
import { router } from 'expo-router';
import Grid from 'lucide-react-native/icons/grid-2x2-plus';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { TabPage, useTabListPadding } from '@/components/ui/page';
import { useRecords } from '@/hooks/use-records';
import { cards, newestFirst } from '@/lib/cards';
import { PAGE_GUTTER, PAGE_WIDTH } from '@/tamagui.config';
import { CardTile, TILE_MARGIN } from './card-tile';

const TILE_WIDTH = 180;

export function CardsScreen(): ReactElement {
  const { t } = useTranslation();
  const padding = useTabListPadding();
  const { width } = useWindowDimensions();
  const all = newestFirst(useRecords(cards));

  return (
    <TabPage title={t('tabs.cards')}>
      <View px={PAGE_GUTTER} pb={10}>
        <Button tone="soft" icon={Grid} label={t('fourCut.title')} onPress={() => router.push('/four-cut')} />
      </View>
      <List
        data={all}
        numColumns={Math.max(2, Math.floor(Math.min(width, PAGE_WIDTH) / TILE_WIDTH))}
        renderItem={({ item }) => <CardTile card={item} />}
        contentContainerStyle={{ ...padding, paddingHorizontal: PAGE_GUTTER - TILE_MARGIN }}
        ListEmptyComponent={<EmptyState icon={Images} title={t('cards.empty')} hint={t('cards.emptyHint')} />}
      />
    </TabPage>
  );
}
