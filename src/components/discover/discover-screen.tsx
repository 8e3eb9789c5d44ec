import { prepareTitleSearch, titleTypeSchema, type TitleType } from '@kfan/core';
import { YStack } from '@tamagui/stacks';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { startTransition, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { TabPage } from '@/components/ui/page';
import { SearchField } from '@/components/ui/search-field';
import { Segments } from '@/components/ui/segments';
import { useOnline } from '@/lib/network';
import { PAGE_GUTTER } from '@/tamagui.config';
import { TitleGrid } from './title-grid';

const FILTERS = ['all', ...titleTypeSchema.options] as const;

/** Holds the typed text itself, so that a letter shows before anything else is redrawn. */
function TitleSearch({ onSearch }: { onSearch: (query: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  function change(typed: string): void {
    setText(typed);
    startTransition(() => onSearch(typed));
  }

  return <SearchField label={t('discover.search')} value={text} onChange={change} onFocus={prepareTitleSearch} />;
}

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [query, setQuery] = useState('');
  const [type, setType] = useState<TitleType | 'all'>('all');
  const [resets, setResets] = useState(0);

  function showAll(): void {
    setResets(resets + 1);
    setQuery('');
    setType('all');
  }

  return (
    <TabPage title={t('tabs.discover')}>
      <YStack px={PAGE_GUTTER} pb={4} gap={6}>
        <TitleSearch key={resets} onSearch={setQuery} />
        <Segments
          label={t('discover.filter')}
          options={FILTERS.map((value) => ({ value, label: t(`discover.${value}`) }))}
          value={type}
          onChange={setType}
        />
        {!online && <Notice icon={WifiOff} text={t('discover.offline')} />}
      </YStack>
      <TitleGrid query={query} type={type} onShowAll={showAll} />
    </TabPage>
  );
}
