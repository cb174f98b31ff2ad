import { expect, test, vi } from "vitest";
import { startTestServer } from "./support/startTestServer";

const mailer = { sendMail: vi.fn() };
const server = await startTestServer({ variables: { LOG_LEVEL: "silent" }, overrides: { mailer } });

function requestMail() {
  return server.sendRequest(null, "POST /auth/email-link", { email: "mara@example.com" });
}

test("answers 202 when the mail server accepts the mail", async () => {
  mailer.sendMail.mockResolvedValueOnce(undefined);

  expect(await requestMail()).toMatchObject({ status: 202, body: { isDelayed: false } });
});

test("answers 503 when the mail server refuses the mail", async () => {
  mailer.sendMail.mockRejectedValueOnce(new Error("550 No such user"));

  expect(await requestMail()).toMatchObject({ status: 503, body: { error: { code: "mail_unavailable" } } });
});

test("answers while the mail server has not replied", async () => {
  mailer.sendMail.mockReturnValueOnce(new Promise(() => undefined));

  expect(await requestMail()).toMatchObject({ status: 202, body: { isDelayed: true } });
});

test("accepts the link of a delayed mail", async () => {
  mailer.sendMail.mockReturnValueOnce(new Promise(() => undefined));
  await requestMail();
  const [, token] = /token=([\w-]+)/.exec(mailer.sendMail.mock.lastCall[0].text);

  expect((await server.sendRequest(null, "POST /auth/verify", { token })).status).toBe(200);
});
