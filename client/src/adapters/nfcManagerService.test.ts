import NfcManager, { Ndef, NdefStatus, NfcError } from "react-native-nfc-manager";
import { createNfcManagerService } from "./nfcManagerService";

jest.mock("react-native-nfc-manager/dist/src/NativeNfcManager", () => ({
  NativeNfcManager: {},
  NfcManagerEmitter: { addListener: jest.fn() },
  callNative: jest.fn(),
}));

const LINK_URL = "https://kickwatt.example/link/start?scooter=0b0e5f0e-8f0a-4c57-9d57-0d1c6f1e2a3b";

function writeSticker() {
  return createNfcManagerService("app.kickwatt").writeSticker(LINK_URL, "Hold your phone to the sticker");
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.spyOn(NfcManager, "isEnabled").mockResolvedValue(true);
  jest.spyOn(NfcManager, "requestTechnology").mockResolvedValue("Ndef");
  jest.spyOn(NfcManager, "getTag").mockResolvedValue({ id: "04AB" });
  jest.spyOn(NfcManager, "cancelTechnologyRequest").mockResolvedValue();
  jest
    .spyOn(NfcManager.ndefHandler, "getNdefStatus")
    .mockResolvedValue({ status: NdefStatus.ReadWrite, capacity: 137 });
  jest.spyOn(NfcManager.ndefHandler, "writeNdefMessage").mockResolvedValue();
});

test("writes the link, then the Android application record", async () => {
  await writeSticker();

  const [uriRecord, applicationRecord] = Ndef.decodeMessage(
    NfcManager.ndefHandler.writeNdefMessage.mock.calls[0][0],
  );
  expect([
    Ndef.uri.decodePayload(uriRecord.payload),
    Ndef.util.bytesToString(applicationRecord.payload),
  ]).toEqual([LINK_URL, "app.kickwatt"]);
});

test("returns the tag id", async () => {
  expect(await writeSticker()).toEqual({ status: "written", tagId: "04AB" });
});

test.each([
  [{ status: NdefStatus.ReadOnly, capacity: 137 }, "readOnly"],
  [{ status: NdefStatus.ReadWrite, capacity: 46 }, "tooSmall"],
  [{ status: NdefStatus.NotSupported, capacity: 0 }, "unsupported"],
])("reports a sticker with %j as %s", async (ndefStatus, status) => {
  NfcManager.ndefHandler.getNdefStatus.mockResolvedValue(ndefStatus);

  expect(await writeSticker()).toEqual({ status });
});

test("reports the rider's cancellation", async () => {
  NfcManager.requestTechnology.mockRejectedValue(new NfcError.UserCancel());

  expect(await writeSticker()).toEqual({ status: "cancelled" });
});

test("releases the reader after a failed write", async () => {
  NfcManager.ndefHandler.writeNdefMessage.mockRejectedValue(new NfcError.TagConnectionLost());

  await writeSticker();

  expect(NfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
});
