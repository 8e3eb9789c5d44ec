import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { TabSlot, useTabsWithTriggers, useTabTrigger } from 'expo-router/ui';
import BookOpen from 'lucide-react-native/icons/book-open';
import Compass from 'lucide-react-native/icons/compass';
import Images from 'lucide-react-native/icons/images';
import Route from 'lucide-react-native/icons/route';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FrozenBehind } from '@/components/ui/frozen-behind';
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

const TRIGGERS = DESTINATIONS.map(({ name, href }) => ({ type: 'internal' as const, name, href }));

function Destination({ name, icon }: (typeof DESTINATIONS)[number]): ReactElement {
  const { t } = useTranslation();
  const { isFocused, onPress } = useTabTrigger({ name }).triggerProps;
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
        {t(`tabs.${name}`)}
      </Txt>
    </Tap>
  );
}

const TabBar = memo(function TabBar(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View position="absolute" b={bottom + 12} width="100%" maxW={480} px={12} self="center">
      <Glass>
        <XStack role="tablist" px={8}>
          {DESTINATIONS.map((destination) => (
            <Destination key={destination.name} {...destination} />
          ))}
        </XStack>
      </Glass>
    </View>
  );
});

function TabsAndBar(): ReactElement {
  // NavigationContent keeps its identity while the state inside it changes, so its element must not be reused.
  'use no memo';
  const { NavigationContent } = useTabsWithTriggers({ triggers: TRIGGERS });
  return (
    <NavigationContent>
      <TabSlot style={{ flex: 1 }} />
      <TabBar />
    </NavigationContent>
  );
}

/** The four tabs, under a floating pill. */
export function FloatingTabs(): ReactElement {
  return (
    // The router would work out every tab's route again at each step between the screens above.
    <FrozenBehind>
      <TabsAndBar />
    </FrozenBehind>
  );
}
