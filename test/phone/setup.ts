// Replaces the native parts of the libraries that screens import directly.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/lib/module/mock'),
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// Skia's own mock needs CanvasKit. This one has the real enums, and a host component per component.
jest.mock('@shopify/react-native-skia', () => ({
  ...jest.requireActual<object>('@shopify/react-native-skia/lib/commonjs/skia/types'),
  ...Object.fromEntries(
    ['Canvas', 'Group', 'Image', 'Path', 'Picture'].map((name) => [name, `Skia${name}`]),
  ),
}));

// FlashList's own jestSetup refers to an export that this version lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 88 }),
}));
