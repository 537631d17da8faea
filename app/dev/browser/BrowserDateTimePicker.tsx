import { format, isValid, parseISO } from 'date-fns';
import type { ReactNode } from 'react';

import type { DateTimePickerProps } from '@/services/Services';
import { fonts, radii, sizes, spacing, useTheme } from '@/theme';

function formatInputValue(date: Date): string {
  return format(date, "yyyy-MM-dd'T'HH:mm");
}

/** The browser's own date and time input, in place of the native picker. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="datetime-local"
      aria-label={props.label}
      defaultValue={formatInputValue(props.value)}
      min={formatInputValue(props.minimumDate)}
      max={formatInputValue(props.maximumDate)}
      onChange={({ target }) => {
        const value = parseISO(target.value);
        if (isValid(value)) props.onChange(value);
      }}
      style={{
        height: sizes.touchTarget,
        marginBottom: spacing.md,
        paddingInline: spacing.md,
        border: `1px solid ${colors.border}`,
        borderRadius: radii.input,
        background: colors.card,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: fonts.regular,
        fontSize: 15,
      }}
    />
  );
}
