import { type PropsWithChildren, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useContentPadding } from '../../hooks/useContentPadding';

const PULSE_DURATION_MS = 800;

/** Pads and pulses a loading layout that is built from SkeletonBlock. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const createFade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const animation = Animated.loop(Animated.sequence([createFade(0.55), createFade(1)]));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[padding, { opacity }]}
    >
      <View className="gap-3">{children}</View>
    </Animated.View>
  );
}
