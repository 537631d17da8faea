import { LinearGradient } from 'expo-linear-gradient';
import { createContext, memo, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { radii, useTheme } from '@/theme';

import { mascotShapes as shapes } from './mascotShapes';

interface MascotProps {
  /** The diameter of the halo, or without one the width of the mugs. */
  size?: number;
  halo?: boolean;
}

/** False greys every mascot's second mug, until the partner joins. */
export const IsPairedContext = createContext(true);

function Mug({ color, transform }: { color: string; transform: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <G transform={transform} fill="none" strokeLinecap="round">
      <Path d={shapes.handle} stroke={color} strokeWidth={shapes.handleWidth} />
      <Path d={shapes.body} fill={color} />
      <Path d={shapes.face} stroke={colors.card} strokeWidth={shapes.faceWidth} />
    </G>
  );
}

/** Two mugs in the members' colours. Decorative. */
export const Mascot = memo(function Mascot({ size = 168, halo = true }: MascotProps): ReactNode {
  const isPaired = useContext(IsPairedContext);
  const { colors } = useTheme();
  const width = halo ? size * 0.76 : size;
  const mugs = (
    <Svg
      width={width}
      height={(width * shapes.height) / shapes.width}
      viewBox={`0 0 ${shapes.width} ${shapes.height}`}
    >
      <Path
        d={shapes.heart}
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeDasharray="1.5 4.2"
      />
      <Mug color={colors.primary} transform={shapes.leftMugTransform} />
      <Mug
        color={isPaired ? colors.secondary : colors.inactive}
        transform={shapes.rightMugTransform}
      />
    </Svg>
  );

  if (!halo) return <View aria-hidden>{mugs}</View>;
  return (
    <LinearGradient
      aria-hidden
      colors={[colors.primaryTint, colors.secondaryTint]}
      start={{ x: 0.2, y: 0.1 }}
      end={{ x: 0.8, y: 0.9 }}
      style={[styles.halo, { width: size, height: size }]}
    >
      {mugs}
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  halo: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
