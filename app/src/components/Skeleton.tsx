import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radii, useTheme } from '@/theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

const pulse = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** A pulsing block that stands where content will load. */
export function Skeleton({ height, width, radius = radii.card }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { height, width, borderRadius: radius, backgroundColor: colors.cardMuted },
        !isMotionReduced && pulse,
      ]}
    />
  );
}
