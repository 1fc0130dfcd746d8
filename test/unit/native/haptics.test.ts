import { impactAsync, notificationAsync } from 'expo-haptics';

import { haptics } from '../../../src/services/native/haptics';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Rigid: 'rigid' },
  NotificationFeedbackType: { Warning: 'warning' },
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

test('plays a result as a notification', () => {
  haptics.play('warning');

  expect(notificationAsync).toHaveBeenCalledWith('warning');
});

test('plays a weight as an impact', () => {
  haptics.play('rigid');

  expect(impactAsync).toHaveBeenCalledWith('rigid');
});
