import { useTheme, View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from './icon';
import { Tap } from './tap';
import { Txt } from './txt';

const TONES = {
  filled: { bg: '$accent', ink: 'onAccent' },
  soft: { bg: '$accentSoft', ink: 'accent' },
  quiet: { bg: '$inset', ink: 'color' },
  raised: { bg: '$card', ink: 'color' },
} as const;

type Props = {
  label: string;
  /** What a screen reader says, where the label alone is ambiguous. */
  spoken?: string;
  onPress: () => void;
  icon?: LucideIcon;
  tone?: keyof typeof TONES;
  small?: boolean;
  /** Share the free width of a row. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
};

export function Button(props: Props): ReactElement {
  const { label, spoken = label, icon, tone = 'filled', small, grow, busy, ...tap } = props;
  const { bg, ink } = TONES[tone];
  const theme = useTheme();
  return (
    <Tap aria-label={spoken} aria-busy={busy} style={{ flexGrow: grow ? 1 : 0, maxWidth: '100%' }} {...tap}>
      <XStack
        bg={bg}
        minH={small ? 36 : 48}
        px={small ? 12 : 18}
        py={6}
        gap={6}
        rounded={24}
        items="center"
        justify="center"
      >
        {busy ? (
          <ActivityIndicator aria-hidden size={18} color={theme[ink].val} />
        ) : (
          icon && <Icon of={icon} size={small ? 16 : 18} color={ink} />
        )}
        <Txt kind="row" fontSize={small ? 13 : 15} color={`$${ink}`} text="center" shrink={1}>
          {label}
        </Txt>
      </XStack>
    </Tap>
  );
}

type RoundProps = Pick<Props, 'label' | 'onPress' | 'tone' | 'disabled'> & { icon: LucideIcon };

export function RoundButton({ label, icon, tone = 'raised', ...tap }: RoundProps): ReactElement {
  const { bg, ink } = TONES[tone];
  return (
    <Tap aria-label={label} style={{ alignItems: 'center' }} {...tap}>
      <View
        width={36}
        height={36}
        rounded={18}
        bg={bg}
        items="center"
        justify="center"
        boxShadow={tone === 'raised' ? '0 1px 3px $shadowColor' : undefined}
      >
        <Icon of={icon} color={ink} />
      </View>
    </Tap>
  );
}
