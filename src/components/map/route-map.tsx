import type { Point } from '@kfan/core';
import { useTheme, useThemeName, View } from '@tamagui/core';
import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import { StopNumber } from '@/components/course/stop-number';
import { useFormat } from '@/hooks/use-format';
import { useOnline } from '@/lib/network';
import { TOUCH_SIZE } from '@/tamagui.config';
import { RouteSketch, type RouteViewProps } from './route-sketch';

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });
const PIN_ROOM = { top: 24, right: 8, bottom: 24, left: 8 };

function GoogleRoute({ stops, margin, selected, onSelect }: RouteViewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const theme = useTheme();
  const dark = useThemeName() === 'dark';
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (!ready) return;
    const stop = stops.find(({ order }) => order === selected);
    if (stop) map.current?.animateCamera({ center: toLatLng(stop) });
    else map.current?.fitToCoordinates(stops.map(toLatLng), { edgePadding: PIN_ROOM, animated: false });
  }, [ready, stops, selected]);

  return (
    <View flex={1}>
      <MapView
        ref={map}
        testID="google-map"
        provider={PROVIDER_GOOGLE}
        style={{ flex: 1 }}
        // The padding also keeps Google's logo clear of the sheet. Android's map takes it only once it is ready.
        mapPadding={ready ? margin : undefined}
        maxZoomLevel={18}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReady(true)}
      >
        <Polyline coordinates={stops.map(toLatLng)} strokeColor={theme.pink.val} strokeWidth={4} />
        {stops.map((stop) => (
          <Marker
            key={stop.refId}
            coordinate={toLatLng(stop)}
            anchor={{ x: 0.5, y: 0.5 }}
            zIndex={stop.order === selected ? 1 : 0}
            accessibilityLabel={t('map.pin', { order: stop.order, name: format.name(stop.names) })}
            onPress={() => onSelect?.(stop.order)}
          >
            <View width={TOUCH_SIZE} height={TOUCH_SIZE} items="center" justify="center">
              <StopNumber order={stop.order} kind={stop.kind} size={stop.order === selected ? TOUCH_SIZE : 32} />
            </View>
          </Marker>
        ))}
      </MapView>
    </View>
  );
}

/** Google's map where it can load. Without a key its view crashes, and offline it is blank, so then we draw the route. */
export function RouteMap(props: RouteViewProps): ReactElement {
  const hasKey = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;
  return useOnline() && hasKey ? <GoogleRoute {...props} /> : <RouteSketch {...props} />;
}
