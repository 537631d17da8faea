import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '@/theme';

import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'label' | 'description' | 'disabled'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

const transitionDuration = 150;

/** A row that toggles wherever it is pressed. */
export function SwitchRow({ value, onValueChange, ...props }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      role="switch"
      aria-label={props.label}
      aria-checked={value}
      accessibilityHint={props.description}
      onPress={() => onValueChange(!value)}
      trailing={
        <Animated.View
          style={[
            styles.track,
            {
              backgroundColor: value ? colors.primary : colors.inactive,
              transitionProperty: 'backgroundColor',
              transitionDuration,
            },
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              {
                backgroundColor: colors.card,
                transform: [{ translateX: value ? 18 : 0 }],
                transitionProperty: 'transform',
                transitionDuration,
              },
            ]}
          />
        </Animated.View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, height: 28, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
