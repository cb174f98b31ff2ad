import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Hourglass from "lucide-react-native/icons/hourglass";
import Info from "lucide-react-native/icons/info";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Notice } from "../../../components/Notice";
import type { Checkout } from "../api/checkout";
import { useUnfinishedPurchase } from "../api/unfinishedPurchase";

const OUTCOME_APPEARANCES = {
  cancelled: { icon: Info, tone: "onSurfaceVariant" },
  pending: { icon: Hourglass, tone: "warning" },
  failed: { icon: CircleAlert, tone: "error" },
  unconfirmed: { icon: CloudOff, tone: "warning" },
  restored: { icon: CircleCheck, tone: "primary" },
  nothingToRestore: { icon: Info, tone: "onSurfaceVariant" },
} as const;

/** The result of the last purchase or restore, or else the state of an unfinished purchase. A completed purchase shows ProWelcome instead. */
export function CheckoutNotice({ checkout: { data, error } }: { checkout: Checkout }) {
  const { t } = useTranslation("billing");
  const unfinishedPurchase = useUnfinishedPurchase();
  const outcome = data === undefined || data === "unfinished" ? unfinishedPurchase : data;
  if (error || outcome === null || outcome === "purchased") return <ErrorNotice error={error} />;
  return (
    <Notice
      {...OUTCOME_APPEARANCES[outcome]}
      title={t(`outcomes.${outcome}.title`)}
      message={t(`outcomes.${outcome}.message`)}
    />
  );
}
