import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useLocale } from '@/i18n';
import { useTheme } from '@/theme';

import type { DateTimePickerProps } from '../Services';

function InlinePicker(props: DateTimePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  const { languageTag } = useLocale();
  return (
    <NativePicker
      mode="datetime"
      display="inline"
      accessibilityLabel={props.label}
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      locale={languageTag}
      themeVariant={scheme}
      accentColor={colors.primary}
      onValueChange={(_event, value) => props.onChange(value)}
    />
  );
}

/** Android has no combined picker: a date dialog is followed by a time dialog. */
function DialogPicker(props: DateTimePickerProps): ReactNode {
  const openDialogs = useEffectEvent(() => {
    const { value, minimumDate, maximumDate, onChange, onClose } = props;
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onDismiss: onClose,
      onValueChange: (_dateEvent, date) =>
        DateTimePickerAndroid.open({
          mode: 'time',
          value: date,
          onDismiss: onClose,
          onValueChange: (_timeEvent, dateTime) => {
            onChange(dateTime);
            onClose();
          },
        }),
    });
  });
  useEffect(() => openDialogs(), []);
  return null;
}

export const DateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
