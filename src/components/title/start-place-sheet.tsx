import { searchStartPlaces, type StartPlace } from '@kfan/core';
import { View } from '@tamagui/core';
import Building from 'lucide-react-native/icons/building';
import BusFront from 'lucide-react-native/icons/bus-front';
import Plane from 'lucide-react-native/icons/plane';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/group';
import { List } from '@/components/ui/list';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { useFormat } from '@/hooks/use-format';
import { PAGE_GUTTER } from '@/tamagui.config';

const ICONS = { airport: Plane, city: Building, terminal: BusFront };

type Props = { open: boolean; onClose: () => void; onPick: (place: StartPlace) => void };

function StartPlaceList({ onPick }: Pick<Props, 'onPick'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  return (
    <>
      <View px={PAGE_GUTTER} py={6}>
        <SearchField label={t('title.searchPlace')} value={query} onChange={setQuery} />
      </View>
      <List
        data={searchStartPlaces(query)}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: PAGE_GUTTER, paddingBottom: 24 }}
        ListEmptyComponent={<EmptyState icon={SearchX} title={t('title.noPlace')} hint={t('title.noPlaceHint')} />}
        renderItem={({ item }) => (
          <Row
            icon={ICONS[item.kind]}
            title={format.name(item.names)}
            description={[t(`title.${item.kind}`), format.korean(item.names)].filter(Boolean).join(' · ')}
            onPress={() => onPick(item)}
          />
        )}
      />
    </>
  );
}

export function StartPlaceSheet({ open, onClose, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet open={open} onClose={onClose} title={t('title.from')} height={0.92} list>
      <StartPlaceList onPick={onPick} />
    </Sheet>
  );
}
