import type { Badge, EarnedBadge } from "@kickwatt/core/schemas/badge";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard, ScrollView, useWindowDimensions } from "react-native";
import { Modal } from "react-native-paper";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { useHaptics } from "../../../services/useHaptics";
import { SCRIM_COLOR } from "../../../theme/tokens";
import { useBadgeLabels } from "../hooks/useBadgeLabels";
import { AnimatedBadge } from "./artwork/AnimatedBadge";
import { TIER_TONES } from "./artwork/medalColors";

/** Of the window. With a large font scale the dialog scrolls. */
const MAX_HEIGHT_FRACTION = 0.85;

function CelebratedBadge({ badge, heading }: { badge: Badge & EarnedBadge; heading: string }) {
  const { formatTitle, formatEarnedMessage } = useBadgeLabels();
  const playHaptic = useHaptics();
  const title = formatTitle(badge);

  useEffect(() => {
    Keyboard.dismiss();
    playHaptic("success");
    AccessibilityInfo.announceForAccessibility(`${heading}: ${title}`);
  }, [playHaptic, heading, title]);

  return (
    <>
      <AnimatedBadge badge={badge} />
      <AppText variant="label" color={TIER_TONES[badge.tier]} className="mt-2">
        {heading}
      </AppText>
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" className="text-center">
        {formatEarnedMessage(badge)}
      </AppText>
    </>
  );
}

interface CelebrationDialogProps {
  badges: (Badge & EarnedBadge)[];
  onDismiss: () => void;
}

/** Paper's Modal is a plain view. A native modal would fail to open on iOS while a Sheet is open. */
export function CelebrationDialog({ badges, onDismiss }: CelebrationDialogProps) {
  const { t } = useTranslation(["achievements", "common"]);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const [badgeIndex, setBadgeIndex] = useState(0);
  const badge = badges[badgeIndex];
  if (!badge) return null;

  const total = badges.length;
  const position = badgeIndex + 1;
  const heading =
    total > 1 ? t("celebration.titleWithPosition", { position, total }) : t("celebration.title");
  const action =
    position < total
      ? { label: t("celebration.next"), onPress: () => setBadgeIndex(badgeIndex + 1) }
      : { label: t("celebration.dismiss"), onPress: onDismiss };

  return (
    <Modal
      visible
      onDismiss={onDismiss}
      overlayAccessibilityLabel={t("common:close")}
      theme={{ colors: { backdrop: SCRIM_COLOR } }}
      style={{ alignItems: "center", padding: 24 }}
      contentContainerStyle={{ width: "100%", maxWidth: 360, shadowOpacity: 0 }}
    >
      <ScrollView alwaysBounceVertical={false} style={{ flexGrow: 0, maxHeight }}>
        <Card className="items-center gap-1">
          <CelebratedBadge key={`${badge.code}/${badge.tier}`} badge={badge} heading={heading} />
          <Button {...action} className="mt-4 self-stretch" />
        </Card>
      </ScrollView>
    </Modal>
  );
}
