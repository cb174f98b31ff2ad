const AsyncStorage = require("@react-native-async-storage/async-storage");
const { notifyManager } = require("@tanstack/react-query");
const { act, configure } = require("@testing-library/react-native");

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => [{ languageCode: "en", measurementSystem: "metric", currencyCode: "EUR" }]),
}));

// expo-router's testing library installs this mock, which lacks useReducedMotion.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  __esModule: true,
  useReducedMotion: () => false,
}));

// An iOS modal mounts LogBox, whose mount timer can update its state outside act.
jest.mock("react-native/Libraries/LogBox/LogBoxNotificationContainer", () => () => null);

// FlashList renders no rows until it has measured itself.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// A query can notify its observers between two steps of a test.
notifyManager.setNotifyFunction((notifyObservers) => act(notifyObservers));

// React records a stack trace for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 3000 });

beforeEach(() => AsyncStorage.clear());
