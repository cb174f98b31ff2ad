import type { AcceptFollowerRequest } from "@kickwatt/core/schemas/follow";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { Avatar } from "../../../components/Avatar";
import { Button } from "../../../components/Button";
import { Sheet } from "../../../components/Sheet";

interface AcceptWhilePrivateSheetProps {
  handle: string;
  onAccept: (request: AcceptFollowerRequest) => void;
  onClose: () => void;
}

/** Offers a private rider the "followers" visibility, without which a new follower sees no rides. */
export function AcceptWhilePrivateSheet({ handle, onAccept, onClose }: AcceptWhilePrivateSheetProps) {
  const { t } = useTranslation("profiles");
  return (
    <Sheet
      title={t("request.share.title", { handle })}
      titleIcon={<Avatar handle={handle} size={32} />}
      onClose={onClose}
    >
      <AppText color="onSurfaceVariant">{t("request.share.message")}</AppText>
      <Button
        icon={Users}
        label={t("request.share.acceptAndShare")}
        onPress={() => onAccept({ shouldShareRides: true })}
      />
      <Button
        variant="secondary"
        label={t("request.share.acceptOnly")}
        onPress={() => onAccept({ shouldShareRides: false })}
      />
    </Sheet>
  );
}
