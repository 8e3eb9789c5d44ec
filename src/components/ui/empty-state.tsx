import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Icon } from './icon';
import { Txt } from './txt';

type Props = PropsWithChildren<{ icon: LucideIcon; title: string; hint: string }>;

/** Says why there is nothing here; the children are the next step. */
export function EmptyState({ icon, title, hint, children }: Props): ReactElement {
  return (
    <YStack items="center" gap={8} px={24} py={56}>
      <View bg="$accentSoft" p={18} rounded={36} mb={8}>
        <Icon of={icon} size={30} color="accent" />
      </View>
      <Txt kind="heading" text="center">
        {title}
      </Txt>
      <Txt color="$muted" text="center" mb={12}>
        {hint}
      </Txt>
      {children}
    </YStack>
  );
}
