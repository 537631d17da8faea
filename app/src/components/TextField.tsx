import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, fonts, radii, sizes, spacing, useTheme } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` as the accessible name only, for a field whose context explains it. */
  hideLabel?: boolean;
  /** A link at the end of the label's line. */
  labelAccessory?: ReactNode;
  /** Covers the value while the field lacks the focus. Swapping the value would move the caret. */
  displayValue?: string;
  hint?: string;
  /** Replaces the hint and is announced. */
  error?: string;
  ref?: Ref<TextInput>;
}

/** A labelled input with its error beneath. With `secureTextEntry` it has a reveal button. */
export function TextField({
  label,
  hideLabel = false,
  labelAccessory,
  displayValue,
  hint,
  error,
  secureTextEntry = false,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <View style={styles.labelRow}>
          <Text aria-hidden variant="label" style={styles.label}>
            {label}
          </Text>
          {labelAccessory}
        </View>
      )}
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.placeholder}
          // iOS thins this colour for the highlight; Android paints it as it is.
          selectionColor={Platform.OS === 'android' ? colors.primaryTint : colors.primary}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
        {displayValue !== undefined && !isFocused && (
          <View aria-hidden style={styles.cover}>
            <Text numberOfLines={1} style={styles.coverText}>
              {displayValue}
            </Text>
          </View>
        )}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.reveal}
          />
        )}
      </View>
      {!!error && (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      )}
      {!error && !!hint && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 4,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  cover: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  coverText: { fontSize: 16 },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
  reveal: { marginRight: spacing.xs },
}));
