import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The library's Android entry throws at import when its native modules are missing.
jest.mock('@react-native-community/datetimepicker', () =>
  process.env.EXPO_OS === 'android'
    ? {DateTimePickerAndroid: {open: () => {}}}
    : jest.requireActual('@react-native-community/datetimepicker'),
);
