import BadgeCheck from "lucide-react-native/icons/badge-check";
import CircleX from "lucide-react-native/icons/circle-x";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../components/Chip";
import type { UploadStatus } from "../../../services/localRides/localRide";

export const STATUS_APPEARANCES = {
  pending: { tone: "warning", icon: CloudUpload },
  verified: { tone: "primary", icon: BadgeCheck },
  rejected: { tone: "error", icon: CircleX },
} as const;

export function UploadStatusChip({ status, hasIcon = true }: { status: UploadStatus; hasIcon?: boolean }) {
  const { t } = useTranslation("rides");
  const { tone, icon } = STATUS_APPEARANCES[status];
  return <Chip label={t(`status.${status}`)} tone={tone} icon={hasIcon ? icon : undefined} />;
}
