import { XStack, YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { Icon } from './icon';
import { Txt } from './txt';

type LineProps = { text: string; icon?: LucideIcon; warning?: boolean };

/** One fact with its icon. */
export function Line({ text, warning, icon = warning ? TriangleAlert : Info }: LineProps): ReactElement {
  return (
    <XStack gap={8} maxW="100%">
      <Icon of={icon} size={15} color={warning ? 'warning' : 'muted'} marginTop={2} />
      <Txt fontSize={13} lineHeight={19} color={warning ? '$warning' : '$muted'} shrink={1} minW={0}>
        {text}
      </Txt>
    </XStack>
  );
}

/** Something that the fan must know, with the buttons that answer it as children. */
export function Notice({ text, icon, children }: PropsWithChildren<Omit<LineProps, 'warning'>>): ReactElement {
  return (
    <YStack role="alert" bg="$warningSoft" rounded={14} px={12} py={10} gap={2}>
      <Line warning text={text} icon={icon} />
      {children ? (
        <XStack flexWrap="wrap" columnGap={8} pl={23}>
          {children}
        </XStack>
      ) : null}
    </YStack>
  );
}
