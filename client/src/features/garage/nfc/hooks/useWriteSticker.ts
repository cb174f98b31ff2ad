import { createStartLinkPath } from "@kickwatt/core/links/startLink";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../../services/useServices";
import { useHaptics } from "../../../../services/useHaptics";
import type { StickerWriteResult } from "../../../../ports/NfcService";
import { useUpdateScooter } from "../../api/scooters";

export type StickerState = StickerWriteResult["status"] | "waiting";

/** Waits for a sticker from mount to unmount, writes the scooter's start link to it and stores its tag id. */
export function useWriteSticker(scooterId: string) {
  const { t } = useTranslation("entryPoints");
  const { nfc, serverUrl, crashReporter } = useServices();
  const playHaptic = useHaptics();
  const tagIdUpdate = useUpdateScooter(scooterId);

  const {
    mutate: writeSticker,
    data: result,
    isError,
  } = useMutation({
    mutationFn: () =>
      nfc.writeSticker(`${serverUrl}/${createStartLinkPath(scooterId)}`, t("sticker.waiting.title")),
    onSuccess: (writeResult) => {
      if (writeResult.status !== "written") return;
      playHaptic("success");
      tagIdUpdate.mutate({ nfcTagId: writeResult.tagId });
    },
    onError: crashReporter.reportError,
  });

  useEffect(() => {
    writeSticker();
    return () => void nfc.cancelWrite().catch(crashReporter.reportError);
  }, [writeSticker, nfc, crashReporter]);

  const state: StickerState = isError ? "interrupted" : (result?.status ?? "waiting");
  return { state, writeSticker, tagIdUpdate };
}
