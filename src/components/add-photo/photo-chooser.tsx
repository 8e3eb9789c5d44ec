import { useTheme, View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions } from 'react-native';
import { RoundButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';

/** Of the window's height. It leaves the rights box in view on a small phone. */
const HEIGHT_SHARE = 0.32;

type Props = { uri?: string; picking: boolean; disabled: boolean; onChoose: () => void };

/** An empty frame that opens the picker, and then the chosen photo, whole. */
export function PhotoChooser({ uri, picking, disabled, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const height = Math.round(useWindowDimensions().height * HEIGHT_SHARE);

  if (uri) {
    return (
      <View height={height} bg="$inset" rounded={16} overflow="hidden">
        <Image source={{ uri }} accessibilityLabel={t('addPhoto.preview')} contentFit="contain" style={{ flex: 1 }} />
        <View position="absolute" t={4} r={4}>
          <RoundButton icon={ImagePlus} label={t('addPhoto.change')} disabled={disabled} onPress={onChoose} />
        </View>
      </View>
    );
  }
  return (
    <Tap aria-busy={picking} disabled={disabled} onPress={onChoose}>
      <YStack minH={height} p={16} gap={8} bg="$accentSoft" rounded={16} items="center" justify="center">
        {picking ? (
          <ActivityIndicator aria-hidden color={theme.accent.val} />
        ) : (
          <Icon of={ImagePlus} size={32} color="accent" />
        )}
        <Txt kind="heading" color="$accent" text="center">
          {t('addPhoto.choose')}
        </Txt>
      </YStack>
    </Tap>
  );
}
