import type { Stop } from '@kfan/core';
import { useTheme, View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View as MeasuredView } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { NUMBER_SIZE, StopNumber } from '@/components/course/stop-number';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useFormat } from '@/hooks/use-format';
import { layOutRoute, scaleBarMetres, type Margin, type Pixel } from '@/lib/route-layout';
import { useSettings } from '@/store/use-settings';
import { PAGE_GUTTER, TOUCH_SIZE } from '@/tamagui.config';

const GRID = 28;
const SMALL_PIN = 24;
const SCALE_BAR_MAX = 110;

export type RouteViewProps = {
  stops: Stop[];
  /** What covers the edges. The route is fitted inside it. */
  margin: Margin;
  selected?: number;
  /** Without it, the pins are only a picture. */
  onSelect?: (order: number) => void;
};

type Size = { width: number; height: number };

const segment = (from: Pixel, to: Pixel): string => `M${from.x} ${from.y}L${to.x} ${to.y}`;

function gridPath(width: number, height: number): string {
  const every = (length: number): number[] =>
    Array.from({ length: Math.ceil(length / GRID) }, (_, step) => (step + 0.5) * GRID);
  return [...every(width).map((x) => `M${x} 0V${height}`), ...every(height).map((y) => `M0 ${y}H${width}`)].join('');
}

function ScaleBar({ metresPerPixel, bottom }: { metresPerPixel: number; bottom: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const metres = scaleBarMetres(
    metresPerPixel,
    SCALE_BAR_MAX,
    useSettings((settings) => settings.units),
  );
  return (
    <YStack
      testID="scale-bar"
      position="absolute"
      l={PAGE_GUTTER}
      r={PAGE_GUTTER}
      b={bottom}
      gap={2}
      pointerEvents="none"
    >
      <Txt kind="small" maxFontSizeMultiplier={1.3}>{`${format.distance(metres)} · ${t('map.sketch')}`}</Txt>
      <View width={metres / metresPerPixel} height={6} borderWidth={2} borderTopWidth={0} borderColor="$muted" />
    </YStack>
  );
}

function Drawing({ stops, margin, selected, onSelect, width, height }: RouteViewProps & Size): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const theme = useTheme();
  const { places, pins, metresPerPixel } = layOutRoute(
    stops,
    { width, height, margin },
    onSelect ? TOUCH_SIZE : SMALL_PIN + 4,
  );
  const legs = (mode: Stop['travelMode']): string =>
    pins.map((pin, index) => (stops[index]?.travelMode === mode ? segment(pin, pins[index + 1] ?? pin) : '')).join('');
  const line = { fill: 'none', stroke: theme.pink.val, strokeWidth: 4, strokeLinecap: 'round' } as const;
  const box = onSelect ? TOUCH_SIZE : SMALL_PIN;

  return (
    <>
      <View position="absolute" inset={0} aria-hidden>
        <Svg width={width} height={height}>
          <Path d={gridPath(width, height)} stroke={theme.pink.val} strokeOpacity={0.16} />
          <Path d={legs('bus')} {...line} />
          <Path d={legs('walk')} {...line} strokeDasharray="0.1 8" />
          {/* A pin that had to move aside points back to its place. */}
          {onSelect && (
            <Path d={pins.map((pin, index) => segment(pin, places[index] ?? pin)).join('')} stroke={theme.muted.val} />
          )}
        </Svg>
      </View>
      {stops.map((stop, index) => {
        const { x, y } = pins[index] ?? { x: 0, y: 0 };
        const chosen = stop.order === selected;
        return (
          <View key={stop.refId} position="absolute" style={{ left: x - box / 2, top: y - box / 2 }}>
            {onSelect ? (
              <Tap
                aria-label={t('map.pin', { order: stop.order, name: format.name(stop.names) })}
                onPress={() => onSelect(stop.order)}
                style={{ alignItems: 'center' }}
              >
                <StopNumber order={stop.order} kind={stop.kind} size={chosen ? TOUCH_SIZE : NUMBER_SIZE + 4} />
              </Tap>
            ) : (
              <StopNumber order={stop.order} kind={stop.kind} size={SMALL_PIN} />
            )}
          </View>
        );
      })}
      {onSelect && <ScaleBar metresPerPixel={metresPerPixel} bottom={margin.bottom - 64} />}
    </>
  );
}

/** The route drawn by the app itself, with no tiles: a solid line for a ride, dots for a walk. It fills its parent. */
export function RouteSketch(props: RouteViewProps): ReactElement {
  const theme = useTheme();
  const [size, setSize] = useState<Size>();
  // React Native's own View, since in a browser Tamagui's would measure itself again every few frames.
  return (
    <MeasuredView
      testID="route-sketch"
      style={{ flex: 1, backgroundColor: theme.accentSoft.val, overflow: 'hidden' }}
      // In a browser, a screen behind another has no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && <Drawing {...props} width={size.width} height={size.height} />}
    </MeasuredView>
  );
}
