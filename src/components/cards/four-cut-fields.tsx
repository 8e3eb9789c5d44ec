import { useTheme, View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Line } from '@/components/ui/notice';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { captionLength, FRAMES, MAX_CAPTION, type Frame } from '@/lib/four-cut';
import { TOUCH_SIZE } from '@/tamagui.config';

type FieldProps<T> = { value: T; onChange: (value: T) => void };

type SlotProps = { number: number; uri?: string; picking: boolean; onPress: () => void };

export function PhotoSlot({ number, uri, picking, onPress }: SlotProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const label = t(uri ? 'fourCut.change' : 'fourCut.add', { number });
  return (
    <Tap aria-label={label} disabled={picking} onPress={onPress} style={{ flex: 1 }}>
      {uri ? (
        <Image source={{ uri }} accessibilityLabel="" style={{ flex: 1 }} />
      ) : (
        <View flex={1} bg="$inset" items="center" justify="center">
          {picking ? (
            <ActivityIndicator aria-hidden color={theme.accent.val} />
          ) : (
            <Icon of={Plus} size={28} color="accent" />
          )}
        </View>
      )}
    </Tap>
  );
}

export function FramePicker({ value, onChange }: FieldProps<Frame>): ReactElement {
  const { t } = useTranslation();
  return (
    <YStack gap={2}>
      <Txt kind="row">{t('fourCut.frame')}</Txt>
      <XStack role="radiogroup" aria-label={t('fourCut.frame')} flexWrap="wrap" columnGap={4}>
        {(Object.keys(FRAMES) as Frame[]).map((frame) => (
          <Tap
            key={frame}
            role="radio"
            aria-label={t(`fourCut.frames.${frame}`)}
            aria-checked={frame === value}
            onPress={() => onChange(frame)}
          >
            <View
              aria-hidden
              width={36}
              height={36}
              rounded={18}
              borderWidth={frame === value ? 2 : 1}
              borderColor={frame === value ? '$accent' : '$muted'}
              items="center"
              justify="center"
              style={{ backgroundColor: FRAMES[frame].ground }}
            >
              {frame === value && <Check size={18} color={FRAMES[frame].ink} />}
            </View>
          </Tap>
        ))}
      </XStack>
    </YStack>
  );
}

/** Too long a caption is flagged and never cut, since cutting breaks a syllable that is still being composed. */
export function CaptionField({ value, onChange }: FieldProps<string>): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const length = captionLength(value);
  const tooLong = length > MAX_CAPTION;
  return (
    <YStack gap={6}>
      <XStack items="center" gap={8}>
        <Txt kind="row" flex={1}>
          {t('fourCut.caption')}
        </Txt>
        <Txt kind="small" color={tooLong ? '$warning' : '$muted'}>{`${length}/${MAX_CAPTION}`}</Txt>
      </XStack>
      <TextInput
        aria-label={t('fourCut.caption')}
        value={value}
        onChangeText={onChange}
        enterKeyHint="done"
        cursorColor={theme.accent.val}
        style={{
          minHeight: TOUCH_SIZE,
          paddingHorizontal: 16,
          borderRadius: TOUCH_SIZE / 2,
          fontSize: 16,
          color: theme.color.val,
          backgroundColor: theme.inset.val,
          outlineColor: theme.pink.val,
        }}
      />
      <View aria-live="polite">{tooLong && <Line warning text={t('fourCut.tooLong', { max: MAX_CAPTION })} />}</View>
    </YStack>
  );
}
