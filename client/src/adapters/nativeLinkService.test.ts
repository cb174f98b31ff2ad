import { getLinkingURL } from "expo-linking";
import { nativeLinkService } from "./nativeLinkService";

const START_URL = "kickwatt://link/start";

/** Mirrors ExpoLinkingRegistry.swift, which stores every link that the app delegate receives. */
const mockRegistry = { initialUrl: null, listeners: new Set() };

jest.mock("expo-linking", () => ({
  getLinkingURL: () => mockRegistry.initialUrl,
  clearInitialURL: () => {
    mockRegistry.initialUrl = null;
  },
  addEventListener: (_type, listener) => {
    mockRegistry.listeners.add(listener);
    return { remove: () => mockRegistry.listeners.delete(listener) };
  },
}));

function deliverLink(url) {
  mockRegistry.initialUrl = url;
  for (const listener of mockRegistry.listeners) listener({ url });
}

beforeEach(() => mockRegistry.listeners.clear());

test("reports a link that arrives while the app runs", () => {
  const listener = jest.fn();
  nativeLinkService.onLinkOpened(listener);

  deliverLink(START_URL);

  expect(listener).toHaveBeenCalledWith(START_URL);
});

test("does not leave the launch link for a reconnected scene", () => {
  deliverLink(START_URL);

  nativeLinkService.onLinkOpened(jest.fn());

  expect(getLinkingURL()).toBeNull();
});

test("does not leave a later link for a reconnected scene", () => {
  nativeLinkService.onLinkOpened(jest.fn());

  deliverLink(START_URL);

  expect(getLinkingURL()).toBeNull();
});

test("keeps a link that arrives while no scene is connected", () => {
  const unsubscribe = nativeLinkService.onLinkOpened(jest.fn());
  unsubscribe();

  deliverLink(START_URL);

  expect(getLinkingURL()).toBe(START_URL);
});
