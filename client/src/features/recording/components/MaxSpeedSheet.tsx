import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Sheet } from "../../../components/Sheet";
import { useFormatters } from "../../../services/useFormatters";
import { useUpdateScooter } from "../../garage/api/scooters";
import { useScooterNames } from "../../garage/hooks/useScooterNames";
import type { MaxSpeedOffer } from "../core/maxSpeedOffer";

/** Follows "I'm riding", so that the next fast ride on this scooter is not taken for transit. */
export function MaxSpeedSheet({ scooter, maxSpeedKmh, onClose }: MaxSpeedOffer & { onClose: () => void }) {
  const { t } = useTranslation("recording", { keyPrefix: "maxSpeed" });
  const { formatSpeedLabel } = useFormatters();
  const { getScooterNames } = useScooterNames();
  const update = useUpdateScooter(scooter.id);
  return (
    <Sheet title={t("title")} onClose={onClose}>
      <AppText color="onSurfaceVariant">
        {t("message", {
          name: getScooterNames(scooter).title,
          speed: formatSpeedLabel(scooter.maxSpeedKmh, 0),
        })}
      </AppText>
      <ErrorNotice error={update.error} />
      <Button
        size="large"
        label={t("accept", { speed: formatSpeedLabel(maxSpeedKmh, 0) })}
        onPress={() => update.mutate({ maxSpeedKmh }, { onSuccess: onClose })}
        isLoading={update.isPending}
      />
      <Button variant="secondary" size="large" label={t("decline")} onPress={onClose} />
    </Sheet>
  );
}
