import { useState } from 'react';
import { Image, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

export interface ZoomableImageProps {
  uri: string;
  /** Read by screen readers. */
  label: string;
  size: { width: number; height: number };
  onZoomChange?(isZoomed: boolean): void;
}

/** Limits `offset` so that a side of `length`, magnified by `scale`, still covers the viewport. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** An image that zooms on a pinch or a double tap, and pans while zoomed. */
export function ZoomableImage({ uri, label, size, onZoomChange }: ZoomableImageProps) {
  const { width, height } = size;
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function reportScale(finalScale: number) {
    setIsZoomed(finalScale > 1);
    onZoomChange?.(finalScale > 1);
  }

  const pinch = usePinchGesture({
    onUpdate: event => {
      'worklet';
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(reportScale, scale.get());
    },
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    onUpdate: event => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + event.changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, height, scale.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: event => {
      'worklet';
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming((width / 2 - event.x) * (nextScale - 1)));
      offsetY.set(withTiming((height / 2 - event.y) * (nextScale - 1)));
      scheduleOnRN(reportScale, nextScale);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: clampOffset(offsetX.get(), width, scale.get()) },
        { translateY: clampOffset(offsetY.get(), height, scale.get()) },
        { scale: scale.get() },
      ],
    }),
    [offsetX, offsetY, scale, width, height],
  );

  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} className="overflow-hidden">
        <Animated.View style={zoomStyle}>
          <Image accessible aria-label={label} source={{ uri }} resizeMode="contain" style={size} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
