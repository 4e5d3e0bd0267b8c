// Stand-ins for the native code that jest-expo does not cover, most from the libraries themselves.
import 'react-native-gesture-handler/jestSetup';
import { View } from 'react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
}));

// A dropdown opens only once it knows where it is.
View.prototype.measureInWindow = (report) => report(16, 120, 358, 48);

// Nothing is laid out under Jest, so lists take the sizes that their library gives for tests.
require('@shopify/flash-list/jestSetup');
