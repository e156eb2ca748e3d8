import { setUpTests } from 'react-native-reanimated';
import { resetDevice } from './support/device';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// React's development build captures a stack per element, which is slow at Jest's limit of 100.
Error.stackTraceLimit = 10;

/** Development-only warnings that react-native-draggable-flatlist 4.0.3 causes on every mount. */
const DRAGGABLE_LIST_WARNING =
  /outdated JSX transform|InteractionManager has been deprecated|Dependencies should only be used/;
const printWarning = console.warn;

jest.spyOn(console, 'warn').mockImplementation((message, ...details) => {
  if (!DRAGGABLE_LIST_WARNING.test(message)) {
    printWarning(message, ...details);
  }
});

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });
  jest.clearAllMocks();
  resetDevice();
});
