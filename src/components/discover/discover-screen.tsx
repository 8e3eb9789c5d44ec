import { prepareTitleSearch, titleTypeSchema, type TitleType } from '@kfan/core';
import { YStack } from '@tamagui/stacks';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { TabPage } from '@/components/ui/page';
import { SearchField } from '@/components/ui/search-field';
import { Segments } from '@/components/ui/segments';
import { useOnline } from '@/lib/network';
import { PAGE_GUTTER } from '@/tamagui.config';
import { TitleGrid } from './title-grid';

const FILTERS = ['all', ...titleTypeSchema.options] as const;

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [query, setQuery] = useState('');
  const [type, setType] = useState<TitleType | 'all'>('all');
  // The letter shows first, and the grid follows.
  const searched = useDeferredValue(query);

  function showAll(): void {
    setQuery('');
    setType('all');
  }

  return (
    <TabPage title={t('tabs.discover')}>
      <YStack px={PAGE_GUTTER} pb={4} gap={6}>
        <SearchField label={t('discover.search')} value={query} onChange={setQuery} onFocus={prepareTitleSearch} />
        <Segments
          label={t('discover.filter')}
          options={FILTERS.map((value) => ({ value, label: t(`discover.${value}`) }))}
          value={type}
          onChange={setType}
        />
        {!online && <Notice icon={WifiOff} text={t('discover.offline')} />}
      </YStack>
      <TitleGrid query={searched} type={type} onShowAll={showAll} />
    </TabPage>
  );
}
