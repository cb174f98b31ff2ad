import { readFile } from "node:fs/promises";
import path from "node:path";
import { expect, test } from "vitest";
import { startTestServer } from "./support/startTestServer";

const server = await startTestServer();

test("each statement in docs/curating.md affects or returns one row", async () => {
  const page = await readFile(path.join(__dirname, "../../docs/curating.md"), "utf8");
  const statements = [...page.matchAll(/```sql\n(.*?)```/gs)].map(([, statement]) => statement);
  const [reporter, reported] = [await server.createRider(), await server.createRider({ handle: "mara" })];
  await server.queryRows("INSERT INTO reports (reporter_id, reported_id, reason) VALUES ($1, $2, 'spam')", [
    reporter.id,
    reported.id,
  ]);

  expect.hasAssertions();
  for (const statement of statements) {
    expect((await server.dependencies.pool.query(statement)).rowCount, statement).toBe(1);
  }
});
