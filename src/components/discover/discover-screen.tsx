import { searchTitles, titleTypeSchema, type Title, type TitleType } from '@kfan/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { YStack } from '@tamagui/stacks';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useDeferredValue, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { TabPage, useTabListPadding } from '@/components/ui/page';
import { SearchField } from '@/components/ui/search-field';
import { Segments } from '@/components/ui/segments';
import { useOnline } from '@/lib/network';
import { PAGE_GUTTER, PAGE_WIDTH } from '@/tamagui.config';
import { CARD_MARGIN, TitleCard } from './title-card';

const FILTERS = ['all', ...titleTypeSchema.options] as const;
const NARROWEST_CARD = 116;

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const padding = useTabListPadding();
  const { width, fontScale } = useWindowDimensions();
  const list = useRef<FlashListRef<Title>>(null);
  const [query, setQuery] = useState('');
  const [type, setType] = useState<TitleType | 'all'>('all');
  const searched = useDeferredValue(query);
  const titles = searchTitles(searched).filter((title) => type === 'all' || title.type === type);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [searched, type]);

  function showAll(): void {
    setQuery('');
    setType('all');
  }

  return (
    <TabPage title={t('tabs.discover')}>
      <YStack px={PAGE_GUTTER} pb={4} gap={6}>
        <SearchField label={t('discover.search')} value={query} onChange={setQuery} />
        <Segments
          label={t('discover.filter')}
          options={FILTERS.map((value) => ({ value, label: t(`discover.${value}`) }))}
          value={type}
          onChange={setType}
        />
        {!online && <Notice icon={WifiOff} text={t('discover.offline')} />}
      </YStack>
      <FlashList
        ref={list}
        data={titles}
        numColumns={Math.max(2, Math.floor(Math.min(width, PAGE_WIDTH) / (NARROWEST_CARD * fontScale)))}
        keyExtractor={(title) => title.id}
        renderItem={({ item }) => <TitleCard title={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ ...padding, paddingHorizontal: PAGE_GUTTER - CARD_MARGIN }}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={t('discover.noMatch')} hint={t('discover.noMatchHint')}>
            <Button tone="soft" label={t('discover.showAll')} onPress={showAll} />
          </EmptyState>
        }
      />
    </TabPage>
  );
}
