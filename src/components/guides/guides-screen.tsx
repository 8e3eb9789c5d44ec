import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import BusFront from 'lucide-react-native/icons/bus-front';
import Cake from 'lucide-react-native/icons/cake';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import MapIcon from 'lucide-react-native/icons/map';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Phone from 'lucide-react-native/icons/phone';
import Plane from 'lucide-react-native/icons/plane';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Group, Row } from '@/components/ui/group';
import { TabPage, useTabListPadding } from '@/components/ui/page';
import { GUIDE_IDS, guideHeading, type GuideId } from '@/guides';
import { useFormat } from '@/hooks/use-format';

const ICONS: Record<GuideId, LucideIcon> = {
  airport: Plane,
  'transit-cards': CreditCard,
  sims: Smartphone,
  regions: BusFront,
  'help-line': Phone,
  'birthday-cafes': Cake,
  concerts: MicVocal,
  merch: ShoppingBag,
  etiquette: HandHeart,
  'maps-apps': MapIcon,
  money: Banknote,
  'eating-out': Utensils,
};

export function GuidesScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const padding = useTabListPadding();
  return (
    <TabPage title={t('tabs.guides')}>
      <ScrollView contentContainerStyle={padding}>
        <Group>
          {GUIDE_IDS.map((id) => {
            const { title, summary } = guideHeading(id, language);
            return (
              <Row
                key={id}
                icon={ICONS[id]}
                title={title}
                description={summary}
                onPress={() => router.push(`/guide/${id}`)}
              />
            );
          })}
        </Group>
      </ScrollView>
    </TabPage>
  );
}
