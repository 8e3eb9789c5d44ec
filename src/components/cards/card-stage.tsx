import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { capture, layoutSize } from '@/lib/capture';
import { CARD_SIZES, type Card } from '@/lib/cards';

/** A photo that has loaded is drawn a frame or two later. */
const DRAW_MS = 150;

type Props = {
  type: Card['type'];
  photoUris: string[];
  /** The card's face at a width, with its photos in the order of `photoUris`. */
  draw: (width: number, photos: ReactElement[]) => ReactElement;
  onCaptured: (uri: string) => void;
  onFailed: () => void;
};

/** Lays a card out at full size and captures it once its photos are in. Mount it behind a page, which hides it. */
export function CardStage({ type, photoUris, draw, onCaptured, onFailed }: Props): ReactElement {
  const view = useRef<View>(null);
  const [loaded, setLoaded] = useState<number[]>([]);
  const size = layoutSize(CARD_SIZES[type]);
  const ready = loaded.length === photoUris.length;
  const shoot = useEffectEvent(() => view.current && capture(view.current).then(onCaptured, onFailed));

  useEffect(() => {
    if (!ready) return;
    const timer = setTimeout(() => shoot(), DRAW_MS);
    return () => clearTimeout(timer);
  }, [ready]);

  // React Native's own Image, since a browser's capture stretches expo-image's photos instead of cropping them.
  const photos = photoUris.map((uri, index) => (
    <Image
      key={index}
      testID="card-photo"
      source={{ uri }}
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
      onLoad={() => setLoaded((before) => (before.includes(index) ? before : [...before, index]))}
      onError={onFailed}
    />
  ));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { overflow: 'hidden', pointerEvents: 'none' }]}>
      <View ref={view} testID="card-stage" collapsable={false} style={size}>
        {draw(size.width, photos)}
      </View>
    </View>
  );
}
