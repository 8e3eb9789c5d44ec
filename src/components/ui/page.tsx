import { styled, View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Settings from 'lucide-react-native/icons/settings';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_GUTTER, PAGE_WIDTH, TOUCH_SIZE } from '@/tamagui.config';
import { RoundButton } from './button';
import { Txt } from './txt';

const TAB_BAR_CLEARANCE = 104;

export const Column = styled(YStack, { width: '100%', maxW: PAGE_WIDTH, self: 'center' });

/** A screen opened by a link has nothing behind it, so Back then leads to Discover. */
function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  return <RoundButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />;
}

/** Padding for a list on a tab, whose last row must clear the floating tab bar. */
export function useTabListPadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return { paddingHorizontal: PAGE_GUTTER, paddingTop: 4, paddingBottom: bottom + TAB_BAR_CLEARANCE };
}

/** A tab's frame: a large title and the way to Settings. The child scrolls itself. */
export function TabPage({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View flex={1} bg="$background" pt={top}>
      <Column flex={1}>
        <XStack pl={PAGE_GUTTER} pr={PAGE_GUTTER - 4} pt={12} pb={8} items="center" gap={8}>
          <Txt kind="page" role="heading" aria-level={1} flex={1}>
            {title}
          </Txt>
          <RoundButton icon={Settings} label={t('settings.title')} onPress={() => router.push('/settings')} />
        </XStack>
        {children}
      </Column>
    </View>
  );
}

type StackPageProps = PropsWithChildren<{ title: string; footer?: ReactNode }>;

/** A pushed screen: a centred header, scrolling content, and a footer that keeps the main action under the thumb. */
export function StackPage({ title, footer, children }: StackPageProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View flex={1} bg="$background" pt={top}>
      <Column flexDirection="row" items="center" px={PAGE_GUTTER - 4} py={6} gap={8}>
        <BackButton />
        <Txt kind="heading" role="heading" aria-level={1} flex={1} text="center" numberOfLines={2}>
          {title}
        </Txt>
        <View width={TOUCH_SIZE} />
      </Column>
      <ScrollView keyboardShouldPersistTaps="handled" automaticallyAdjustKeyboardInsets tabIndex={0}>
        <Column px={PAGE_GUTTER} pt={4} pb={24 + (footer ? 0 : bottom)} gap={16}>
          {children}
        </Column>
      </ScrollView>
      {footer ? (
        <View bg="$card" pb={bottom} boxShadow="0 -1px 8px $shadowColor">
          <Column px={PAGE_GUTTER} py={10} gap={8}>
            {footer}
          </Column>
        </View>
      ) : null}
    </View>
  );
}
