import { setItemAsync } from "expo-secure-store";
import { secureSessionTokenStore } from "./secureSessionTokenStore";

jest.mock("expo-secure-store", () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
}));

test("stores the token so that a locked iPhone can read it", async () => {
  await secureSessionTokenStore.writeToken("token");

  expect(setItemAsync).toHaveBeenCalledWith("sessionToken", "token", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});
