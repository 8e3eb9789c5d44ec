import { TrueSheet, type TrueSheetProps } from '@lodev09/react-native-true-sheet';
import { useTheme } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, useWindowDimensions } from 'react-native';
import { PAGE_GUTTER, PAGE_WIDTH } from '@/tamagui.config';
import { Button, RoundButton } from './button';
import { Txt } from './txt';

const TALL_PHONE = 844;
const LARGEST_SHARE = 0.92;

export function useSheetLook(): TrueSheetProps {
  const theme = useTheme();
  return {
    backgroundColor: theme.sheet.val,
    cornerRadius: 22,
    maxContentWidth: PAGE_WIDTH,
    grabberOptions: { color: theme.pink.val, adaptive: false, topMargin: 8 },
  };
}

type Props = {
  open: boolean;
  onClose: () => void;
  title: string;
  /** The share of a tall phone's screen that it covers. It grows on a shorter one, and with the text size. */
  height?: number;
  /** The child is a list that scrolls itself. */
  list?: boolean;
  children: ReactNode;
};

function MountedSheet({ open, onClose, title, height = 0.6, list, children }: Props): ReactElement {
  const { t } = useTranslation();
  const sheet = useRef<TrueSheet>(null);
  const look = useSheetLook();
  const screen = useWindowDimensions();
  const share = Math.min(LARGEST_SHARE, height * screen.fontScale * Math.max(1, TALL_PHONE / screen.height));
  const [onScreen, setOnScreen] = useState(false);

  useEffect(() => {
    if (open) void sheet.current?.present();
  }, [open]);

  useEffect(() => {
    if (!open && onScreen) void sheet.current?.dismiss();
  }, [open, onScreen]);

  const shown = open || onScreen;
  const header = (
    <XStack items="center" pl={PAGE_GUTTER} pr={PAGE_GUTTER - 4} pt={18} pb={4} gap={8}>
      {/* In a browser, the sheet makes a heading of `paneTitle` itself. */}
      <Txt kind="heading" role={Platform.OS === 'web' ? undefined : 'heading'} flex={1}>
        {title}
      </Txt>
      <RoundButton icon={X} tone="quiet" label={t('common.close')} onPress={onClose} />
    </XStack>
  );
  const padded = (
    <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled">
      <YStack px={PAGE_GUTTER} pt={4} pb={24} gap={12}>
        {children}
      </YStack>
    </ScrollView>
  );

  return (
    <TrueSheet
      {...look}
      ref={sheet}
      scrollable
      detents={[share]}
      accessibilityOptions={{ paneTitle: title }}
      header={shown ? header : undefined}
      style={{ height: '100%' }}
      onWillPresent={() => setOnScreen(true)}
      onDidDismiss={() => {
        setOnScreen(false);
        onClose();
      }}
    >
      {shown && (list ? children : padded)}
    </TrueSheet>
  );
}

/**
 * A modal sheet, which costs nothing until it is first opened. Keep it mounted and set `open`: on iOS, a sheet that is
 * unmounted while presented stays up.
 */
export function Sheet(props: Props): ReactElement | null {
  const [wanted, setWanted] = useState(props.open);
  if (props.open && !wanted) setWanted(true);
  return wanted ? <MountedSheet {...props} /> : null;
}

type ConfirmProps = Pick<Props, 'open' | 'onClose' | 'title'> & { text: string; action: string; onConfirm: () => void };

export function ConfirmSheet({ text, action, onConfirm, ...sheet }: ConfirmProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} height={0.42}>
      <Txt>{text}</Txt>
      <Button
        label={action}
        onPress={() => {
          sheet.onClose();
          onConfirm();
        }}
      />
      <Button tone="quiet" label={t('common.cancel')} onPress={sheet.onClose} />
    </Sheet>
  );
}
