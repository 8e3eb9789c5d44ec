import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon } from './icon';
import { Panel } from './panel';
import { Tap } from './tap';
import { Txt } from './txt';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <YStack gap={8}>
      <Txt kind="heading" role="heading" aria-level={2} px={2}>
        {title}
      </Txt>
      {children}
    </YStack>
  );
}

/** Rows in one rounded card, with a line between them. */
export function Group({ children }: PropsWithChildren): ReactElement {
  return (
    <Panel px={14}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View height={1} bg="$inset" />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

/** With less room than this beside it, `trailing` moves under the title. */
const NARROWEST_TITLE = 80;

type RowProps = {
  title: string;
  description?: string;
  icon?: LucideIcon;
  /** In place of the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function Row({ title, description, icon, trailing, onPress }: RowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const content = (
    <XStack items="center" flexWrap={trailing ? 'wrap' : 'nowrap'} gap={12} minH={56} py={8}>
      {icon && <Icon of={icon} size={20} color="accent" />}
      <YStack flex={1} minW={trailing ? NARROWEST_TITLE * fontScale : 0} gap={1}>
        <Txt kind="row">{title}</Txt>
        {description ? <Txt kind="small">{description}</Txt> : null}
      </YStack>
      {trailing ?? (onPress && <Icon of={ChevronRight} color="muted" />)}
    </XStack>
  );
  return onPress ? <Tap onPress={onPress}>{content}</Tap> : content;
}
