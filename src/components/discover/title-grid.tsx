import { searchTitles, type Title, type TitleType } from '@kfan/core';
import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { useTabListPadding } from '@/components/ui/page';
import { PAGE_GUTTER, PAGE_WIDTH } from '@/tamagui.config';
import { CARD_MARGIN, TitleCard } from './title-card';

const NARROWEST_CARD = 116;

type Props = { query: string; type: TitleType | 'all'; onShowAll: () => void };

/** The titles that match, best first. */
export function TitleGrid({ query, type, onShowAll }: Props): ReactElement {
  const { t } = useTranslation();
  const padding = useTabListPadding();
  const { width, fontScale } = useWindowDimensions();
  const list = useRef<FlashListRef<Title>>(null);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query, type]);

  return (
    <List
      ref={list}
      data={searchTitles(query).filter((title) => type === 'all' || title.type === type)}
      numColumns={Math.max(2, Math.floor(Math.min(width, PAGE_WIDTH) / (NARROWEST_CARD * fontScale)))}
      renderItem={({ item }) => <TitleCard title={item} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...padding, paddingHorizontal: PAGE_GUTTER - CARD_MARGIN }}
      ListEmptyComponent={
        <EmptyState icon={SearchX} title={t('discover.noMatch')} hint={t('discover.noMatchHint')}>
          <Button tone="soft" label={t('discover.showAll')} onPress={onShowAll} />
        </EmptyState>
      }
    />
  );
}
