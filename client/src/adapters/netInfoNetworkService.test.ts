import NetInfo from "@react-native-community/netinfo";
import { createNetInfoNetworkService } from "./netInfoNetworkService";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

test.each([
  [true, true],
  [false, false],
  [null, true],
])("reports isConnected %s as online %s", (isConnected, expectedIsOnline) => {
  NetInfo.addEventListener.mockImplementation((handleState) => handleState({ isConnected }));
  const listener = jest.fn();

  createNetInfoNetworkService().onConnectionChange(listener);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
