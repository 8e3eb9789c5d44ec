import { useTheme, View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { TOUCH_SIZE } from '@/tamagui.config';
import { Glass } from './glass';
import { Icon } from './icon';
import { Tap } from './tap';

type Props = { label: string; value: string; onChange: (value: string) => void; onFocus?: () => void };

export function SearchField({ label, value, onChange, onFocus }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Glass>
      <XStack items="center">
        <TextInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={theme.muted.val}
          cursorColor={theme.accent.val}
          value={value}
          onChangeText={onChange}
          onFocus={onFocus}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: TOUCH_SIZE,
            paddingLeft: 42,
            paddingRight: value ? TOUCH_SIZE : 12,
            borderRadius: 32,
            fontSize: 16,
            color: theme.color.val,
            outlineColor: theme.pink.val,
            outlineOffset: -2,
          }}
        />
        <View position="absolute" l={14} pointerEvents="none">
          <Icon of={Search} color="accent" />
        </View>
        {value !== '' && (
          <Tap
            aria-label={t('common.clearSearch')}
            onPress={() => onChange('')}
            style={{ position: 'absolute', right: 0, alignItems: 'center' }}
          >
            <Icon of={X} color="muted" />
          </Tap>
        )}
      </XStack>
    </Glass>
  );
}
