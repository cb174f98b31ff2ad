import { visibilitySchema, type Visibility } from "@kickwatt/core/schemas/profile";
import Globe from "lucide-react-native/icons/globe";
import Lock from "lucide-react-native/icons/lock";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Chip } from "../../../components/Chip";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { RadioRow } from "../../../components/RadioRow";
import { SectionHeader } from "../../../components/SectionHeader";
import { Sheet } from "../../../components/Sheet";
import { useProfile } from "../../../services/useRider";
import { useUpdateProfile } from "../api/ownProfile";

const VISIBILITY_ICONS = { private: Lock, followers: Users, public: Globe };

export function VisibilityChip() {
  const { t } = useTranslation("profiles");
  const { visibility } = useProfile();
  return (
    <Chip
      tone="onSurfaceVariant"
      icon={VISIBILITY_ICONS[visibility]}
      label={t(`visibility.${visibility}.status`)}
    />
  );
}

export function VisibilitySection() {
  const { t } = useTranslation(["profiles", "common"]);
  const profile = useProfile();
  const update = useUpdateProfile();
  const [isConfirmingPublic, setIsConfirmingPublic] = useState(false);
  const selectedVisibility = update.isPending ? update.variables.visibility : profile.visibility;

  function selectVisibility(visibility: Visibility) {
    if (update.isPending || visibility === profile.visibility) return;
    // Going public accepts all pending requests, which switching back does not undo.
    if (visibility === "public") setIsConfirmingPublic(true);
    else update.mutate({ visibility });
  }

  function confirmPublic() {
    setIsConfirmingPublic(false);
    update.mutate({ visibility: "public" });
  }

  return (
    <>
      <SectionHeader title={t("visibility.title")} />
      <ErrorNotice error={update.error} />
      <Card className="py-2">
        <View
          role="radiogroup"
          aria-label={t("visibility.title")}
          aria-busy={update.isPending}
          className="gap-1"
        >
          {visibilitySchema.options.map((visibility) => (
            <RadioRow
              key={visibility}
              icon={VISIBILITY_ICONS[visibility]}
              title={t(`visibility.${visibility}.title`)}
              subtitle={t(`visibility.${visibility}.message`)}
              isSelected={visibility === selectedVisibility}
              onPress={() => selectVisibility(visibility)}
            />
          ))}
        </View>
      </Card>
      {isConfirmingPublic && (
        <Sheet title={t("visibility.confirmPublic.title")} onClose={() => setIsConfirmingPublic(false)}>
          <AppText color="onSurfaceVariant">{t("visibility.confirmPublic.message")}</AppText>
          <Button icon={Globe} label={t("visibility.confirmPublic.action")} onPress={confirmPublic} />
          <Button
            variant="secondary"
            label={t("common:cancel")}
            onPress={() => setIsConfirmingPublic(false)}
          />
        </Sheet>
      )}
    </>
  );
}
