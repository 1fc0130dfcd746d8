import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { parseCalendarDate, toCalendarDate } from '../../lib/calendarDate';
import type { DatePickerProps } from '../device';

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
    (_event: unknown, date: Date) => callbacksRef.current.onSelect(toCalendarDate(date)),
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
