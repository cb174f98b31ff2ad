import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { DOMParser } from "@xmldom/xmldom";
import { afterAll } from "vitest";
import { CLIENT_DIRECTORY, runExpo } from "./runExpo";

const PREBUILD_INPUTS = [
  "package.json",
  "app.config.ts",
  "react-native.config.js",
  "index.ts",
  "assets",
  "plugins",
];

/** Prebuilds a copy of the client, so that a developer's own android/ and ios/ stay untouched. */
export async function prebuildCopy(variables: Record<string, string>) {
  const parentDirectory = path.join(CLIENT_DIRECTORY, ".expo");
  mkdirSync(parentDirectory, { recursive: true });
  const directory = mkdtempSync(path.join(parentDirectory, "prebuild-"));
  afterAll(() => rmSync(directory, { recursive: true }));

  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(CLIENT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  writeFileSync(path.join(directory, "firebase-android.json"), "{}");
  writeFileSync(
    path.join(directory, "firebase-ios.plist"),
    '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
  );
  await runExpo(directory, ["prebuild", "--no-install"], variables);
  return { directory, readFile: (filePath: string) => readFileSync(path.join(directory, filePath), "utf8") };
}

export function runAutolinking(projectDirectory: string, command: string, platform: string): string {
  const cliArguments = [
    "--no-install",
    "expo-modules-autolinking",
    command,
    "--json",
    "--platform",
    platform,
  ];
  return execFileSync("npx", [...cliArguments, "--project-root", projectDirectory], { encoding: "utf8" });
}

export function listCrashlyticsPhaseNames(projectDirectory: string): string[] {
  const { dependencies } = JSON.parse(runAutolinking(projectDirectory, "react-native-config", "ios"));
  return dependencies["@react-native-firebase/crashlytics"].platforms.ios.scriptPhases.map(
    (phase: { name: string }) => phase.name,
  );
}

function listPermissionElements(manifest: string) {
  return [
    ...new DOMParser().parseFromString(manifest.trim(), "text/xml").getElementsByTagName("uses-permission"),
  ];
}

function readLibraryManifests(): string[] {
  const { modules } = JSON.parse(runAutolinking(CLIENT_DIRECTORY, "resolve", "android"));
  const { dependencies } = JSON.parse(runAutolinking(CLIENT_DIRECTORY, "react-native-config", "android"));
  return [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, "utf8"));
}

/** The sorted permissions of appManifest and the linked npm packages. Maven dependencies can add more. */
export function listMergedPermissions(appManifest: string): string[] {
  const elements = [appManifest, ...readLibraryManifests()].flatMap(listPermissionElements);
  const names = new Set(elements.map((element) => element.getAttribute("android:name")));
  for (const element of elements) {
    if (element.getAttribute("tools:node") === "remove") names.delete(element.getAttribute("android:name"));
  }
  return [...names].map((name) => name.replace("android.permission.", "")).sort();
}
