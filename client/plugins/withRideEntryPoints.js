const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const NDEF_ACTION = "android.nfc.action.NDEF_DISCOVERED";
const TILE_SERVICE_NAME = "app.kickwatt.device.StartRideTileService";

function createNamedElement(name) {
  return { $: { "android:name": name } };
}

const TILE_SERVICE = {
  $: {
    "android:name": TILE_SERVICE_NAME,
    "android:exported": "true",
    "android:icon": "@drawable/start_ride_tile",
    "android:label": "@string/start_ride_tile",
    "android:permission": "android.permission.BIND_QUICK_SETTINGS_TILE",
  },
  "intent-filter": [{ action: [createNamedElement("android.service.quicksettings.action.QS_TILE")] }],
};

function createStickerFilter(linkHost) {
  return {
    action: [createNamedElement(NDEF_ACTION)],
    category: [createNamedElement("android.intent.category.DEFAULT")],
    data: [{ $: { "android:scheme": "https", "android:host": linkHost, "android:path": "/link/start" } }],
  };
}

/**
 * Declares the quick settings tile and the NFC sticker's intent filter. android.intentFilters cannot express the
 * latter, because it prefixes every action with "android.intent.action.". A repeated prebuild replaces both.
 */
function withRideEntryPoints(config, { linkHost }) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$["android:name"] !== TILE_SERVICE_NAME,
    );
    application.service = [...otherServices, TILE_SERVICE];

    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    const otherFilters = activity["intent-filter"].filter(
      (filter) => filter.action[0].$["android:name"] !== NDEF_ACTION,
    );
    activity["intent-filter"] = [...otherFilters, createStickerFilter(linkHost)];
    return manifestConfig;
  });
}

module.exports = withRideEntryPoints;
