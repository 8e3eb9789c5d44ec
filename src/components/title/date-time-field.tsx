import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTheme } from '@tamagui/core';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { useFormat } from '@/hooks/use-format';

export type DateTimeFieldProps = {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, like `min` and `max`. */
  value: string;
  min?: string;
  max?: string;
  onChange: (value: string) => void;
};

/** The system's picker. It works in the phone's time zone, so Korea's date or time goes in and out as plain figures. */
export function DateTimeField({ mode, label, value, min, max, onChange }: DateTimeFieldProps): ReactElement {
  const format = useFormat();
  const theme = useTheme();
  const local = (text: string): Date => dayjs(mode === 'date' ? `${text}T12:00` : `2000-01-15T${text}`).toDate();
  const options = {
    mode,
    value: local(value),
    minimumDate: min ? local(min) : undefined,
    maximumDate: max ? local(max) : undefined,
    onValueChange: (_: unknown, picked: Date) =>
      onChange(dayjs(picked).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm')),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker {...options} accessibilityLabel={label} locale={format.language} accentColor={theme.accent.val} />
    );
  }
  // On Android the picker is a dialog, which its component form would reset on every render.
  const shown = mode === 'date' ? format.date(value) : value;
  return (
    <Button
      small
      tone="quiet"
      label={shown}
      spoken={`${label}: ${shown}`}
      onPress={() => DateTimePickerAndroid.open({ ...options, is24Hour: true })}
    />
  );
}
