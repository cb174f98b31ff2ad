import { describe, expect, test } from "vitest";
import { createUniqueName, startTestServer } from "./support/startTestServer";

const server = await startTestServer();

async function requestMail(email) {
  await server.sendRequest(null, "POST /auth/email-link", { email });
  return server.mailbox.mails[0];
}

describe("an internationalized domain", () => {
  const ASCII_DOMAIN = "xn--mller-kva.example";

  async function signInByCode(email) {
    const { code } = await requestMail(email);
    return (await server.sendRequest(null, "POST /auth/verify", { email, code })).body;
  }

  async function createAsciiRider(localPart) {
    const rider = await server.createRider();
    await server.queryRows("UPDATE accounts SET email = $2 WHERE id = $1", [
      rider.id,
      `${localPart}@${ASCII_DOMAIN}`,
    ]);
    return rider;
  }

  test.each([
    ["mara@müller.example", `mara@${ASCII_DOMAIN}`],
    ["mara@пример.рф", "mara@xn--e1afmkfd.xn--p1ai"],
  ])("mails %s at %s", async (email, expectedRecipient) => {
    expect((await requestMail(email)).to).toBe(expectedRecipient);
  });

  test.each(["müller.example", "MÜLLER.example", "mu\u0308ller.example", ASCII_DOMAIN])(
    "spelled %s opens the same account",
    async (domain) => {
      const localPart = createUniqueName("mara");
      const rider = await createAsciiRider(localPart);

      const { profile } = await signInByCode(`${localPart}@${domain}`);

      expect(profile).toMatchObject({ id: rider.id, email: `${localPart}@müller.example` });
    },
  );

  test("signs in with a password", async () => {
    const rider = await createAsciiRider("password");
    const credentials = { email: "password@müller.example", password: "correct horse" };
    await server.sendRequest(rider, "PUT /account/password", credentials);

    expect((await server.sendRequest(null, "POST /auth/password", credentials)).body.profile.id).toBe(
      rider.id,
    );
  });

  test("shares one mail limit between its spellings", async () => {
    await Promise.all(Array.from({ length: 10 }, () => requestMail(`limited@${ASCII_DOMAIN}`)));

    const response = await server.sendRequest(null, "POST /auth/email-link", {
      email: "limited@müller.example",
    });

    expect(response.status).toBe(429);
  });

  test("is refused when it has no ASCII form", async () => {
    const response = await server.sendRequest(null, "POST /auth/email-link", { email: "mara@xn--ü.example" });

    expect(response.body.error).toMatchObject({
      code: "validation_failed",
      message: expect.stringMatching(/^email/),
    });
  });
});
