import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { TabList, Tabs, TabSlot, TabTrigger, type TabTriggerSlotProps } from 'expo-router/ui';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Compass from 'lucide-react-native/icons/compass';
import Images from 'lucide-react-native/icons/images';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glass } from '@/components/ui/glass';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';

const DESTINATIONS = [
  { name: 'discover', href: '/', icon: Compass },
  { name: 'courses', href: '/courses', icon: Route },
  { name: 'guides', href: '/guides', icon: BookOpen },
  { name: 'cards', href: '/cards', icon: Images },
] as const;

type DestinationProps = TabTriggerSlotProps & { icon: LucideIcon; label: string };

function Destination({ icon, label, isFocused, onPress }: DestinationProps): ReactElement {
  const color = isFocused ? 'accent' : 'muted';
  return (
    <Tap
      role="tab"
      aria-selected={isFocused}
      onPress={onPress}
      style={{ flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: 8, paddingHorizontal: 4 }}
    >
      <Icon of={icon} size={24} color={color} />
      <Txt kind="tiny" color={`$${color}`} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Txt>
    </Tap>
  );
}

/** The four tabs, under a floating pill. */
export function FloatingTabs(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs style={{ flex: 1 }}>
      <TabSlot style={{ flex: 1 }} />
      <TabList style={{ display: 'none' }}>
        {DESTINATIONS.map(({ name, href }) => (
          <TabTrigger key={name} name={name} href={href} />
        ))}
      </TabList>
      <View position="absolute" b={bottom + 12} width="100%" maxW={480} px={12} self="center">
        <Glass>
          <XStack role="tablist" px={8}>
            {DESTINATIONS.map(({ name, icon }) => (
              <TabTrigger key={name} name={name} asChild>
                <Destination icon={icon} label={t(`tabs.${name}`)} />
              </TabTrigger>
            ))}
          </XStack>
        </Glass>
      </View>
    </Tabs>
  );
}
