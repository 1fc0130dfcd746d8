import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { DatePicker } from '../../../src/services/native/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function buildPicker(onSelect = jest.fn()) {
  return (
    <DatePicker
      value="2026-03-01"
      maximumDate="2026-12-31"
      locale="fr"
      colorScheme="dark"
      accentColor="violet"
      accessibilityLabel="Date d’achat"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />
  );
}

function getNativeProps() {
  return (DateTimePicker as jest.Mock).mock.lastCall[0];
}

test('opens on the local calendar date', async () => {
  await render(buildPicker());

  expect(getNativeProps().value).toEqual(new Date(2026, 2, 1, 12));
});

test('returns the local calendar date of a selection', async () => {
  const onSelect = jest.fn();
  await render(buildPicker(onSelect));

  getNativeProps().onValueChange({}, new Date(2026, 0, 5, 0, 30));

  expect(onSelect).toHaveBeenCalledWith('2026-01-05');
});

test('keeps the identity of its native callbacks across renders', async () => {
  const { rerender } = await render(buildPicker());
  const { onValueChange, onDismiss } = getNativeProps();

  await rerender(buildPicker());

  expect(getNativeProps()).toMatchObject({ onValueChange, onDismiss });
});

test('calls the latest onSelect', async () => {
  const latestOnSelect = jest.fn();
  const { rerender } = await render(buildPicker());
  await rerender(buildPicker(latestOnSelect));

  getNativeProps().onValueChange({}, new Date(2026, 0, 5));

  expect(latestOnSelect).toHaveBeenCalledTimes(1);
});
