import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

// Jest has no native views: these two libraries draw nothing without theirs.
jest.mock('expo-image', () => ({ Image: require('./fakes/ExpoImage').ExpoImage }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
