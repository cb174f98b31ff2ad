/** Libraries behind a port. Only client/src/adapters imports them. */
const ADAPTER_LIBRARIES = [
  "axios",
  "@react-native-community/datetimepicker",
  "@react-native-community/netinfo",
  "@react-native-firebase/*",
  "expo-audio",
  "expo-file-system",
  "expo-haptics",
  "expo-image-picker",
  "expo-location",
  "expo-notifications",
  "expo-secure-store",
  "expo-sensors",
  "expo-sharing",
  "expo-sqlite",
  "expo-task-manager",
  "expo-widgets",
  "react-native-android-widget",
  "react-native-map-link",
  "react-native-maps",
  "react-native-nfc-manager",
  "react-native-view-shot",
];

const H3_IMPORT = {
  group: ["h3-js"],
  allowTypeImports: true,
  message: "h3-js throws on import under Hermes. Import core's territory/h3.",
};
const LUCIDE_INDEX_IMPORT = {
  regex: "^lucide-react-native$",
  allowTypeImports: true,
  message: "Import each icon from lucide-react-native/icons/<name>. The index adds 2 MB of bytecode.",
};
const ADAPTER_LIBRARY_IMPORT = {
  group: ADAPTER_LIBRARIES,
  message: "Only client/src/adapters imports this library. Use its port.",
};
const ADAPTER_IMPORT = {
  regex: "(^|/)adapters/",
  message: "Only the composition root imports adapters. Use the port.",
};
const IO_IMPORT = {
  regex: "^(node:|react|expo|pg$)",
  message: "Core modules are pure: no I/O and no UI library.",
};
const REPOSITORY_IMPORT = {
  regex: "/repositories/",
  allowTypeImports: true,
  message: "A route calls a service.",
};

function forbidWorkspaces(...workspaceNames) {
  const names = workspaceNames.join("|");
  return {
    regex: `^(@kickwatt/|(\\.\\./)+)(${names})/`,
    message: "Imports point one way: dev, test and bench, then client and server, then core.",
  };
}

function restrictImports(files, patterns) {
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

const COMMON = [H3_IMPORT, LUCIDE_INDEX_IMPORT];
const CLIENT = [...COMMON, forbidWorkspaces("server", "dev", "test", "bench")];
const SERVER = [...COMMON, forbidWorkspaces("client", "dev", "test", "bench")];

// A later entry replaces the patterns of an earlier one for the files that both match.
export const boundaryConfigs = [
  restrictImports(["{dev,test,bench}/**"], COMMON),
  restrictImports(
    ["core/**"],
    [...COMMON, forbidWorkspaces("client", "server", "dev", "test", "bench"), IO_IMPORT],
  ),
  restrictImports(["server/**"], SERVER),
  restrictImports(["server/src/{services,repositories,middleware,workers}/**"], [...SERVER, ADAPTER_IMPORT]),
  restrictImports(["server/src/routes/**"], [...SERVER, ADAPTER_IMPORT, REPOSITORY_IMPORT]),
  restrictImports(["client/**"], [...CLIENT, ADAPTER_LIBRARY_IMPORT, ADAPTER_IMPORT]),
  restrictImports(
    ["client/src/features/**/core/**"],
    [...CLIENT, ADAPTER_LIBRARY_IMPORT, ADAPTER_IMPORT, IO_IMPORT],
  ),
  restrictImports(["client/index.ts", "client/src/composition/**"], [...CLIENT, ADAPTER_LIBRARY_IMPORT]),
  restrictImports(["client/{src/adapters,widgets,modules,plugins}/**", "client/app.config.ts"], CLIENT),
];
