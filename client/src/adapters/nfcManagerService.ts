import { Platform } from "react-native";
import NfcManager, { Ndef, NdefStatus, NfcError, NfcTech } from "react-native-nfc-manager";
import type { NfcService, StickerFailure, StickerWriteResult } from "../ports/NfcService";

/** Some readers expose no serial number. A written sticker is still recorded on its scooter. */
const UNKNOWN_TAG_ID = "unknown";

/** The library's errors have empty messages, so only their class tells them apart. */
function classifyError(error: unknown): StickerFailure {
  if (error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout) return "cancelled";
  if (error instanceof NfcError.TagNotWritable) return "readOnly";
  return error instanceof NfcError.TagSizeTooSmall ? "tooSmall" : "interrupted";
}

async function writeMessage(bytes: number[], prompt: string): Promise<StickerWriteResult> {
  const technologies = Platform.OS === "android" ? [NfcTech.Ndef, NfcTech.NdefFormatable] : [NfcTech.Ndef];
  const technology = await NfcManager.requestTechnology(technologies, { alertMessage: prompt });
  if (technology === null) return { status: "unsupported" };
  const tagId = (await NfcManager.getTag())?.id || UNKNOWN_TAG_ID;

  if (technology === NfcTech.NdefFormatable) {
    await NfcManager.ndefFormatableHandlerAndroid.formatNdef(bytes);
    return { status: "written", tagId };
  }

  const { status, capacity } = await NfcManager.ndefHandler.getNdefStatus();
  if (status === NdefStatus.NotSupported) return { status: "unsupported" };
  if (status === NdefStatus.ReadOnly) return { status: "readOnly" };
  if (capacity < bytes.length) return { status: "tooSmall" };
  await NfcManager.ndefHandler.writeNdefMessage(bytes);
  return { status: "written", tagId };
}

/** androidPackageName goes into an application record, which makes Android open this app and no other. */
export function createNfcManagerService(androidPackageName: string): NfcService {
  return {
    isSupported: () => NfcManager.isSupported(),
    cancelWrite: () => NfcManager.cancelTechnologyRequest(),

    async openSettings() {
      await NfcManager.goToNfcSetting();
    },

    async writeSticker(url, prompt) {
      await NfcManager.start();
      if (!(await NfcManager.isEnabled())) return { status: "nfcOff" };
      try {
        return await writeMessage(
          Ndef.encodeMessage([Ndef.uriRecord(url), Ndef.androidApplicationRecord(androidPackageName)]),
          prompt,
        );
      } catch (error) {
        return { status: classifyError(error) };
      } finally {
        await NfcManager.cancelTechnologyRequest();
      }
    },
  };
}
