import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useLocale } from '@/i18n';
import { useTheme } from '@/theme';

import type { DateTimePickerProps } from '../Services';

/**
 * The picker keeps its intrinsic size whatever its container's. The wheels fit a small phone's
 * card and a sheet's footer, which the inline calendar overflows.
 */
function WheelPicker(props: DateTimePickerProps): ReactNode {
  const { scheme } = useTheme();
  const { languageTag } = useLocale();
  return (
    <NativePicker
      mode="datetime"
      display="spinner"
      accessibilityLabel={props.label}
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      locale={languageTag}
      themeVariant={scheme}
      style={styles.wheels}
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
  useEffect(() => {
    openDialogs();
    // A dialog belongs to the activity, and would outlive its screen.
    return () => {
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);
  return null;
}

export const DateTimePicker = Platform.OS === 'android' ? DialogPicker : WheelPicker;

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
