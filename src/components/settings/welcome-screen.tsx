import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/ui/page';
import { Txt } from '@/components/ui/txt';
import { PAGE_GUTTER } from '@/tamagui.config';
import { LanguageList } from './language-list';

/** First launch: the device's language is ticked, and a tap on any goes on. */
export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View flex={1} bg="$background" pt={top}>
      <ScrollView>
        <Column px={PAGE_GUTTER} pt={24} pb={bottom + 24} gap={20}>
          <XStack gap={14} items="center">
            <Image
              source={require('../../../assets/icon.png')}
              accessibilityLabel=""
              style={{ width: 64, height: 64, borderRadius: 16 }}
            />
            <YStack flex={1} gap={2}>
              <Txt kind="page" role="heading" aria-level={1}>
                {t('welcome.title')}
              </Txt>
              <Txt kind="small">{t('welcome.hint')}</Txt>
            </YStack>
          </XStack>
          <LanguageList />
        </Column>
      </ScrollView>
    </View>
  );
}
