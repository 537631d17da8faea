import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  labelColor?: ColorName;
  /** Sets the label in semibold, as list items are. Settings rows are regular. */
  strong?: boolean;
  description?: string;
  descriptionColor?: ColorName;
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row has. Pass null for nothing. */
  trailing?: ReactNode;
}

/** A line in a `RowGroup`. It is a button when it has `onPress`. */
export function Row({
  label,
  labelColor,
  strong = false,
  description,
  descriptionColor,
  value,
  leading,
  trailing,
  style,
  ...props
}: RowProps): ReactNode {
  const hasChevron = trailing === undefined && !!props.onPress;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <View style={styles.titles}>
          <Text variant={strong ? 'bodyStrong' : 'body'} color={labelColor}>
            {label}
          </Text>
          {!!description && (
            <Text variant="caption" color={descriptionColor}>
              {description}
            </Text>
          )}
        </View>
        {!!value && (
          <Text color="textSecondary" style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} color="textSecondary" size={16} />
        </View>
      )}
    </>
  );

  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable style={[styles.row, props.disabled && styles.disabled, style]} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingVertical: 11, flexDirection: 'row', alignItems: 'center', gap: 12 },
  // A value that does not fit beside the label wraps under it.
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titles: { flexShrink: 1 },
  value: { flexShrink: 1, fontSize: 14 },
  chevron: { marginLeft: -spacing.sm },
  disabled: { opacity: 0.5 },
});
