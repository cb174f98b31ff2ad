import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, describe, expect, test } from "vitest";
import { CLIENT_DIRECTORY, runExpo } from "./runExpo";

const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";

const outputDirectory = mkdtempSync(path.join(tmpdir(), "kickwatt-export-"));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

await runExpo(CLIENT_DIRECTORY, ["export", "--source-maps", "--output-dir", outputDirectory]);
const { fileMetadata } = JSON.parse(readFileSync(path.join(outputDirectory, "metadata.json"), "utf8"));

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const sourcePaths: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources;

  test("is Hermes bytecode", () => {
    expect(readFileSync(bundlePath).toString("hex", 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test("holds the location adapter", () => {
    expect(sourcePaths).toContain("/client/src/adapters/expoLocationService.ts");
  });

  test("comes with the four tones", () => {
    expect(fileMetadata[platform].assets.filter(({ ext }) => ext === "wav")).toHaveLength(4);
  });

  test("holds the routes", () => {
    expect(sourcePaths).toContain("/client/app/(rider)/ride.tsx");
  });

  test("holds nothing from dev, test, bench or server", () => {
    expect(
      sourcePaths.filter((sourcePath) =>
        /^\/(dev|test|bench|server|core\/src\/testing)\/|\.test\.tsx?$/.test(sourcePath),
      ),
    ).toEqual([]);
  });

  test("holds no browser renderer", () => {
    expect(
      sourcePaths.filter((sourcePath) => /node_modules\/(react-dom|react-native-web)\//.test(sourcePath)),
    ).toEqual([]);
  });
});
