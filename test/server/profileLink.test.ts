import { expect, test } from "vitest";
import { startTestServer } from "./support/startTestServer";

const { sendRequest } = await startTestServer();

test("the page opens the app at the normalized handle", async () => {
  const { body } = await sendRequest(null, "GET /link/rider?handle=@Mara");

  expect(body).toContain('href="kickwatt://link/rider?handle=mara"');
});

test("a handle with markup is refused", async () => {
  expect((await sendRequest(null, "GET /link/rider?handle=<b>mara</b>")).status).toBe(400);
});
