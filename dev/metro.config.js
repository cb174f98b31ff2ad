const { createMetroConfig } = require("../client/createMetroConfig");

const config = createMetroConfig(__dirname);
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push("wasm");

module.exports = config;
