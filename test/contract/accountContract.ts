import { profileSchema } from "@kickwatt/core/schemas/profile";
import { expect, test } from "vitest";
import { BERLIN } from "../inMemoryServer/fixtures";
import { expectError } from "./contractClient";

export function defineAccountTests({ createSender, verifySignIn, requestMail, signUp, createRider }) {
  test("exchanges a code for a session that has no profile yet", async () => {
    const { to, code } = await requestMail();

    const response = await verifySignIn({ email: to, code });

    expect(response).toEqual({ status: 200, body: { sessionToken: expect.any(String), profile: null } });
  });

  test("refuses the code of a mail whose link was used", async () => {
    const { to, code, token } = await requestMail();
    await verifySignIn({ token });

    expectError(await verifySignIn({ email: to, code }), 401, "invalid_code");
  });

  test("refuses the link of a mail whose code was used", async () => {
    const { to, code, token } = await requestMail();
    await verifySignIn({ email: to, code });

    expectError(await verifySignIn({ token }), 401, "invalid_link");
  });

  test("names a link's account", async () => {
    const { email, handle } = (await createRider()).profile;
    const { token } = await requestMail(email);

    expect((await createSender()("POST", "/auth/link-account", { token })).body).toEqual({ email, handle });
  });

  test("keeps a link valid after naming its account", async () => {
    const { token } = await requestMail();
    await createSender()("POST", "/auth/link-account", { token });

    expect((await verifySignIn({ token })).status).toBe(200);
  });

  test("names no account for a used link", async () => {
    const { token } = await requestMail();
    await verifySignIn({ token });

    expectError(await createSender()("POST", "/auth/link-account", { token }), 401, "invalid_link");
  });

  test("refuses a reserved handle", async () => {
    const sendRequest = await signUp();
    const profile = { handle: "support", cityId: BERLIN.id, units: "km" };

    expectError(await sendRequest("POST", "/profile", profile), 409, "handle_taken");
  });

  test("refuses a session token after sign-out", async () => {
    const { sendRequest } = await createRider();
    await sendRequest("POST", "/auth/sign-out");

    expectError(await sendRequest("GET", "/profile"), 401, "unauthenticated");
  });

  test("creates a private, free profile with the normalized handle", async () => {
    const { sendRequest } = await createRider(" @Robin_99 ");

    const profile = profileSchema.parse((await sendRequest("GET", "/profile")).body);

    expect(profile).toMatchObject({ handle: "robin_99", visibility: "private", isPro: false });
  });

  test("refuses a handle that is taken in another letter case", async () => {
    await createRider("taken");
    const sendRequest = await signUp();
    const profile = { handle: "TAKEN", cityId: BERLIN.id, units: "km" };

    expectError(await sendRequest("POST", "/profile", profile), 409, "handle_taken");
  });

  test("changes only the given profile fields", async () => {
    const { sendRequest, profile } = await createRider();

    const { body } = await sendRequest("PATCH", "/profile", { units: "mi" });

    expect(body).toEqual({ ...profile, units: "mi" });
  });

  test("refuses a change to a taken handle", async () => {
    const { handle } = (await createRider()).profile;
    const { sendRequest } = await createRider();

    expectError(await sendRequest("PATCH", "/profile", { handle }), 409, "handle_taken");
  });

  test("reports a taken handle as unavailable", async () => {
    const { handle } = (await createRider()).profile;
    const sendRequest = await signUp();

    const { body } = await sendRequest("GET", "/handle-availability", undefined, { handle });

    expect(body).toEqual({ isAvailable: false });
  });

  test("finds a city by its name", async () => {
    const sendRequest = await signUp();

    const { body } = await sendRequest("GET", "/cities", undefined, { query: "Berlin" });

    expect(body.items[0]).toMatchObject({ id: BERLIN.id, name: "Berlin", timeZone: "Europe/Berlin" });
  });

  test("refuses a password for an account without one", async () => {
    const { email } = (await createRider()).profile;

    const response = await createSender()("POST", "/auth/password", { email, password: "wrong password" });

    expectError(response, 401, "invalid_credentials");
  });

  test("refuses a session token after the account's deletion", async () => {
    const { sendRequest } = await createRider();
    await sendRequest("DELETE", "/account");

    expectError(await sendRequest("GET", "/profile"), 401, "unauthenticated");
  });
}
