/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports. */
import 'expo-router/testing-library';

// The router's Reanimated mock lacks the shared value listeners that gesture-handler needs.
jest.dontMock('react-native-reanimated');

jest.mock('@/bootstrap/route-context', () => ({
  routeContext: require('expo-router/testing-library').getMockContext('./app'),
}));

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-localization', () => ({ useLocales: jest.fn(), getLocales: jest.fn() }));

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
