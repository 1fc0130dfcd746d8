import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../device';

/** The picker works in the device's time zone. Noon exists on every day, unlike midnight. */
function parseCalendarDate(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00`);
}

function formatCalendarDate(date: Date): string {
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

export function DatePicker({
  value,
  maximumDate,
  locale,
  colorScheme,
  accentColor,
  accessibilityLabel,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  // The Android dialog resets its selection whenever a callback's identity changes.
  const callbacksRef = useRef({ onSelect, onDismiss });
  useLayoutEffect(() => {
    callbacksRef.current = { onSelect, onDismiss };
  });
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => callbacksRef.current.onSelect(formatCalendarDate(date)),
    [],
  );
  const handleDismiss = useCallback(() => callbacksRef.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseCalendarDate(value)}
      maximumDate={parseCalendarDate(maximumDate)}
      locale={locale}
      themeVariant={colorScheme}
      accentColor={accentColor}
      accessibilityLabel={accessibilityLabel}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
