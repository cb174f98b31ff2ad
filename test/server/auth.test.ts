import { describe, expect, test } from "vitest";
import { createUniqueName, startTestServer } from "./support/startTestServer";

const server = await startTestServer();

async function requestMail(email = `${createUniqueName("rider")}@example.com`) {
  await server.sendRequest(null, "POST /auth/email-link", { email });
  return server.mailbox.mails[0];
}

async function getVerifyStatus(body) {
  return (await server.sendRequest(null, "POST /auth/verify", body)).status;
}

async function sendWrongCodes({ to, code }, count) {
  const wrongCode = code === "000000" ? "111111" : "000000";
  await Promise.all(Array.from({ length: count }, () => getVerifyStatus({ email: to, code: wrongCode })));
}

describe("email sign-in", () => {
  test("mails a link on PUBLIC_URL", async () => {
    expect((await requestMail()).text).toMatch(/https:\/\/kickwatt\.example\/link\/sign-in\?token=[\w-]{43}/);
  });

  test("writes the mail in the requested language", async () => {
    await server.sendRequest(null, "POST /auth/email-link", { email: "german@example.com", language: "de" });

    expect(server.mailbox.mails[0].subject).toBe("Bei Kickwatt anmelden");
  });

  test("creates no account before the address is proven", async () => {
    const { to } = await requestMail();

    expect(await server.queryRows("SELECT FROM accounts WHERE email = $1", [to])).toEqual([]);
  });

  test("ignores letter case in the email and spaces in the email and the code", async () => {
    const rider = await server.createRider();
    const { code } = await requestMail(` ${rider.email.toUpperCase()} `);

    const response = await server.sendRequest(null, "POST /auth/verify", {
      email: rider.email,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });

    expect(response.body.profile.id).toBe(rider.id);
  });

  test.each([
    ["14 minutes", 200],
    ["15 minutes", 401],
  ])("answers a link after %s with %i", async (age, expectedStatus) => {
    const { to, token } = await requestMail();
    await server.queryRows(
      "UPDATE sign_in_challenges SET expires_at = expires_at - $2::interval WHERE email = $1",
      [to, age],
    );

    expect(await getVerifyStatus({ token })).toBe(expectedStatus);
  });

  test("accepts one of two concurrent uses of a link", async () => {
    const { token } = await requestMail();

    expect((await Promise.all([getVerifyStatus({ token }), getVerifyStatus({ token })])).sort()).toEqual([
      200, 401,
    ]);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])("answers the right code after %i wrong ones with %i", async (wrongCount, expectedStatus) => {
    const mail = await requestMail();
    await sendWrongCodes(mail, wrongCount);

    expect(await getVerifyStatus({ email: mail.to, code: mail.code })).toBe(expectedStatus);
  });

  test("disables codes but not links after 10 wrong codes in a day", async () => {
    const firstMail = await requestMail();
    await sendWrongCodes(firstMail, 10);
    const { to, code, token } = await requestMail(firstMail.to);

    expect([await getVerifyStatus({ email: to, code }), await getVerifyStatus({ token })]).toEqual([
      401, 200,
    ]);
  });

  test.each([
    [5, "code_attempts_exceeded"],
    [10, "codes_locked"],
  ])("names the lock for any code after %i wrong ones", async (wrongCount, expectedCode) => {
    const mail = await requestMail();
    await sendWrongCodes(mail, wrongCount);

    const responses = await Promise.all(
      [mail.code, "999999"].map((code) =>
        server.sendRequest(null, "POST /auth/verify", { email: mail.to, code }),
      ),
    );

    expect(responses.map(({ body }) => body.error.code)).toEqual([expectedCode, expectedCode]);
  });

  test("refuses an older link after a newer code was used", async () => {
    const olderMail = await requestMail();
    const { to, code } = await requestMail(olderMail.to);

    await getVerifyStatus({ email: to, code });

    expect(await getVerifyStatus({ token: olderMail.token })).toBe(401);
  });

  test("accepts one of two links to one address that are used concurrently", async () => {
    const firstMail = await requestMail();
    const secondMail = await requestMail(firstMail.to);

    const statuses = await Promise.all(
      [firstMail, secondMail].map(({ token }) => getVerifyStatus({ token })),
    );

    expect(statuses.sort()).toEqual([200, 401]);
  });

  test("keeps the link of another address after a sign-in", async () => {
    const otherMail = await requestMail();

    await getVerifyStatus({ token: (await requestMail()).token });

    expect(await getVerifyStatus({ token: otherMail.token })).toBe(200);
  });

  test("serves a page that opens the app with the token", async () => {
    expect((await server.sendRequest(null, "GET /link/sign-in?token=abc")).body).toContain(
      'href="kickwatt://link/sign-in?token=abc"',
    );
  });

  test("keeps a link valid after its page was opened", async () => {
    const { token } = await requestMail();
    await server.sendRequest(null, `GET /link/sign-in?token=${token}`);

    expect(await getVerifyStatus({ token })).toBe(200);
  });

  test("refuses the eleventh mail to one address in an hour", async () => {
    await Promise.all(Array.from({ length: 10 }, () => requestMail("limited@example.com")));

    expect(
      (await server.sendRequest(null, "POST /auth/email-link", { email: "Limited@example.com" })).status,
    ).toBe(429);
  });

  test("stores the SHA-256 hash of a session token", async () => {
    const rider = await server.createRider();

    expect(
      await server.queryRows("SELECT account_id FROM sessions WHERE token_hash = sha256($1)", [
        rider.sessionToken,
      ]),
    ).toEqual([{ account_id: rider.id }]);
  });
});

describe("passwords", () => {
  const password = "correct horse";

  async function createRiderWithPassword() {
    const rider = await server.createRider();
    await server.sendRequest(rider, "PUT /account/password", { password });
    await server.queryRows(
      "UPDATE sessions SET created_at = now() - interval '15 minutes' WHERE account_id = $1",
      [rider.id],
    );
    return rider;
  }

  function signIn(email, typedPassword) {
    return server.sendRequest(null, "POST /auth/password", { email, password: typedPassword });
  }

  test("signs in with the password that was set", async () => {
    const rider = await createRiderWithPassword();

    expect((await signIn(rider.email, password)).body.profile.id).toBe(rider.id);
  });

  test("stores an argon2id hash", async () => {
    const rider = await createRiderWithPassword();

    expect(
      (await server.queryRows("SELECT password_hash FROM accounts WHERE id = $1", [rider.id]))[0]
        .password_hash,
    ).toMatch(/^\$argon2id\$/);
  });

  test("answers a wrong password and an unknown address alike", async () => {
    const rider = await createRiderWithPassword();

    const responses = [await signIn(rider.email, "wrong"), await signIn("nobody@example.com", "wrong")];

    const expectedResponse = {
      status: 401,
      body: { error: { code: "invalid_credentials", message: "email and password do not match" } },
    };
    expect(responses).toMatchObject([expectedResponse, expectedResponse]);
  });

  test.each([
    [undefined, "reauthentication_required"],
    ["wrong", "wrong_password"],
  ])(
    "refuses a change with currentPassword %s 15 minutes after sign-in",
    async (currentPassword, expectedCode) => {
      const rider = await createRiderWithPassword();

      const response = await server.sendRequest(rider, "PUT /account/password", {
        password: "new password",
        currentPassword,
      });

      expect(response.body.error.code).toBe(expectedCode);
    },
  );

  test("accepts a repeated change, as after a lost response", async () => {
    const rider = await createRiderWithPassword();
    const request = { password: "new password", currentPassword: password };
    await server.sendRequest(rider, "PUT /account/password", request);

    expect((await server.sendRequest(rider, "PUT /account/password", request)).status).toBe(204);
  });

  test("ends the mailed links when the password changes", async () => {
    const rider = await createRiderWithPassword();
    const { token } = await requestMail(rider.email);

    await server.sendRequest(rider, "PUT /account/password", {
      password: "new password",
      currentPassword: password,
    });

    expect(await getVerifyStatus({ token })).toBe(401);
  });

  test("ends only the other sessions when the password changes", async () => {
    const rider = await createRiderWithPassword();
    const otherSession = (await signIn(rider.email, password)).body;

    await server.sendRequest(rider, "PUT /account/password", {
      password: "new password",
      currentPassword: password,
    });

    const responses = [
      await server.sendRequest(rider, "GET /profile"),
      await server.sendRequest(otherSession, "GET /profile"),
    ];
    expect(responses.map(({ status }) => status)).toEqual([200, 401]);
  });
});
