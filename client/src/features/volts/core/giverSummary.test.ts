import { createInstance } from "i18next";
import { expect, test } from "vitest";
import volts from "../../../i18n/locales/en/volts.json";
import { formatGiverSummary } from "./giverSummary";

const i18n = createInstance({ lng: "en", resources: { en: { volts } }, initAsync: false });
void i18n.init();

test.each([
  { voltCount: 1, hasVolted: true, handles: [], expected: "You gave a volt" },
  { voltCount: 1, hasVolted: false, handles: ["jonas"], expected: "jonas gave a volt" },
  { voltCount: 2, hasVolted: true, handles: ["jonas"], expected: "You and jonas" },
  { voltCount: 3, hasVolted: false, handles: ["jonas", "ines", "kai"], expected: "jonas, ines and 1 other" },
  { voltCount: 5, hasVolted: true, handles: ["jonas", "ines", "kai"], expected: "You, jonas and 3 others" },
  { voltCount: 2, hasVolted: false, handles: [], expected: "2 riders" },
])("formats $expected", ({ handles, expected, ...voltState }) => {
  const recentVoltGivers = handles.map((handle) => ({ id: handle, handle }));

  expect(formatGiverSummary({ ...voltState, recentVoltGivers }, i18n.getFixedT("en", "volts"))).toBe(
    expected,
  );
});
