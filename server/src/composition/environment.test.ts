import { readFileSync } from "node:fs";
import path from "node:path";
import { parseEnv } from "node:util";
import { expect, test } from "vitest";
import { environmentSchema } from "./environment";

test(".env.example names every variable", () => {
  const variables = parseEnv(readFileSync(path.join(__dirname, "../../.env.example"), "utf8"));

  expect(Object.keys(variables).sort()).toEqual(Object.keys(environmentSchema.shape).sort());
});
