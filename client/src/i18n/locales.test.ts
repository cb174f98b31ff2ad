import { expect, test } from "vitest";
import * as de from "./locales/de";
import * as en from "./locales/en";

/** Maps each text's full key to the names of the values that it interpolates. */
function listPlaceholdersByKey(node, key = "") {
  if (typeof node === "string") return [[key, [...new Set(node.match(/(?<=\{\{)\w+/g))].sort()]];
  return Object.entries(node).flatMap(([name, child]) => listPlaceholdersByKey(child, `${key}/${name}`));
}

test("German has the same keys and placeholders as English", () => {
  expect(Object.fromEntries(listPlaceholdersByKey(de))).toEqual(
    Object.fromEntries(listPlaceholdersByKey(en)),
  );
});
