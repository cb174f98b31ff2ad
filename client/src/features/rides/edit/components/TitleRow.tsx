import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "../../../../components/Sheet";
import type { RideSummary } from "../../../../services/localRides/localRide";
import { useRideTitleFormatter } from "../../../../services/useRideTitleFormatter";
import { DetailRow } from "../../components/DetailRow";
import { useTitleForm } from "../hooks/useTitleForm";
import { TitleForm } from "./TitleForm";

interface TitleRowProps {
  ride: Pick<RideSummary, "title" | "startedAtMs">;
  onChange: (title: string | null) => void;
}

function TitleSheet({ ride, onChange, onClose }: TitleRowProps & { onClose: () => void }) {
  const { t } = useTranslation("rides");
  const form = useTitleForm(ride, onChange, onClose);
  return (
    <Sheet title={t("titleForm.title")} onClose={form.submitTitle}>
      <TitleForm form={form} />
    </Sheet>
  );
}

/** A ride's title. Pressing it opens the title form. */
export function TitleRow({ ride, onChange }: TitleRowProps) {
  const { t } = useTranslation("rides");
  const formatRideTitle = useRideTitleFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <DetailRow
        label={t("details.title")}
        value={formatRideTitle(ride.title, ride.startedAtMs)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <TitleSheet ride={ride} onChange={onChange} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
