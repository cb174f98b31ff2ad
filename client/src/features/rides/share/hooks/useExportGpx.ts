import { createGpxFile, GPX_MIME_TYPE } from "@kickwatt/core/ride/gpx";
import type { RideRecording } from "@kickwatt/core/ride/verifyRide";
import { useMutation } from "@tanstack/react-query";
import { showErrorToast } from "../../../../components/showToast";
import { useServices } from "../../../../services/useServices";

export function useExportGpx() {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: ({
      recording,
      scooterNickname,
    }: {
      recording: RideRecording;
      scooterNickname: string | null;
    }) =>
      sharing.shareTextFile({
        ...createGpxFile(recording, scooterNickname),
        mimeType: GPX_MIME_TYPE,
        uniformTypeIdentifier: "com.topografix.gpx",
      }),
    onError: showErrorToast,
  });
}
