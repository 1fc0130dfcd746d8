import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FormField } from '../../src/components/FormField';

test('a field’s error is announced when it appears', async () => {
  const { rerender } = await render(<FormField label="Price" />);

  await rerender(<FormField label="Price" error="Enter a price" />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Enter a price']]);
});
