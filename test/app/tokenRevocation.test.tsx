import AsyncStorage from "@react-native-async-storage/async-storage";
import { act } from "@testing-library/react-native";
import { advanceTime } from "./support/interactions";
import { launchSignedInApp, TestPhone } from "./support/TestPhone";

describe("the session token", () => {
  async function signOutOffline() {
    const phone = await launchSignedInApp();
    act(() => phone.fakes.network.store.setState({ isOnline: false }));
    await act(() => phone.services.session.signOut());
    return phone;
  }

  test("of an offline sign-out is revoked on reconnect", async () => {
    const phone = await signOutOffline();

    act(() => phone.fakes.network.store.setState({ isOnline: true }));
    await advanceTime(0);

    expect(phone.server.state.accountsBySessionToken.size).toBe(0);
  });

  test("of an offline sign-out is stored for the next launch", async () => {
    const phone = await signOutOffline();

    expect(await phone.fakes.sessionTokenStore.readClosedTokens()).toEqual([
      ...phone.server.state.accountsBySessionToken.keys(),
    ]);
  });

  test("of an earlier sign-out is revoked at launch", async () => {
    const phone = new TestPhone();
    await phone.fakes.sessionTokenStore.writeClosedTokens([phone.server.createRider().sessionToken]);

    await phone.launchApp();

    expect(phone.server.state.accountsBySessionToken.size).toBe(0);
  });

  test("that the keychain kept across a reinstall is revoked", async () => {
    const phone = new TestPhone();
    await phone.createSignedInRider();
    await AsyncStorage.removeItem("session");

    await phone.launchApp();

    expect(phone.server.state.accountsBySessionToken.size).toBe(0);
  });
});
