import { TrueSheet } from '@lodev09/react-native-true-sheet';
import type { Course } from '@kfan/core';
import { View } from '@tamagui/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PhotoFiles } from '@/components/course/photo-strip';
import { BackButton, Column } from '@/components/ui/page';
import { useSheetLook } from '@/components/ui/sheet';
import { Txt } from '@/components/ui/txt';
import { useFormat } from '@/hooks/use-format';
import { PAGE_GUTTER } from '@/tamagui.config';
import { PinCard } from './pin-card';
import { RouteMap } from './route-map';
import { StopList } from './stop-list';

const DETENTS = [0.34, 0.72] as const;
const PIN_CARD_ROOM = 150;
const SCALE_BAR_ROOM = 76;

export function MapScreen({ course, photoFiles }: { course: Course; photoFiles: PhotoFiles }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const look = useSheetLook();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const sheet = useRef<TrueSheet>(null);
  const [selected, setSelected] = useState<number>();
  const stop = course.stops.find(({ order }) => order === selected);
  const margin = {
    top: insets.top + Math.min(PIN_CARD_ROOM * fontScale, height / 3),
    bottom: height * DETENTS[0] + insets.bottom + SCALE_BAR_ROOM,
    left: 40,
    right: 40,
  };

  function select(order: number): void {
    setSelected(order);
    void sheet.current?.resize(0);
  }

  return (
    <View flex={1} bg="$background">
      <RouteMap stops={course.stops} margin={margin} selected={selected} onSelect={select} />
      <Column
        position="absolute"
        t={insets.top + 6}
        px={PAGE_GUTTER - 4}
        gap={4}
        flexDirection="row"
        items="flex-start"
        pointerEvents="box-none"
      >
        <BackButton />
        {stop && (
          <PinCard stop={stop} date={course.date} photoFiles={photoFiles} onClose={() => setSelected(undefined)} />
        )}
      </Column>
      <TrueSheet
        {...look}
        ref={sheet}
        scrollable
        dimmed={false}
        dismissible={false}
        initialDetentIndex={0}
        detents={[...DETENTS]}
        accessibilityOptions={{ paneTitle: t('course.yourStops') }}
        style={{ height: '100%' }}
        header={
          <Txt kind="heading" role="heading" aria-level={1} px={PAGE_GUTTER} pt={22} pb={6} numberOfLines={1}>
            {`${format.text(course.titleNames)} · ${format.date(course.date)}`}
          </Txt>
        }
      >
        <StopList stops={course.stops} selected={selected} onSelect={select} />
      </TrueSheet>
    </View>
  );
}
