import { normalizeHandle } from "@kickwatt/core/schemas/profile";
import { useMutation } from "@tanstack/react-query";
import AtSign from "lucide-react-native/icons/at-sign";
import CreditCard from "lucide-react-native/icons/credit-card";
import Route from "lucide-react-native/icons/route";
import Scooter from "lucide-react-native/icons/scooter";
import Trash2 from "lucide-react-native/icons/trash-2";
import Trophy from "lucide-react-native/icons/trophy";
import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { ListRow } from "../../../components/ListRow";
import { Notice } from "../../../components/Notice";
import { TextField } from "../../../components/TextField";
import { useProfile } from "../../../services/useRider";
import { useEntitlements } from "../../paywall/api/entitlement";
import { isEntitlementRunning } from "../../paywall/core/subscriptionStatus";
import { useIsPro } from "../../../services/pro/useIsPro";
import { useSessionManager } from "../../auth/hooks/useSession";
import { openStoreSubscriptions } from "../../paywall/openStoreSubscriptions";
import { SettingsSection } from "./SettingsSection";

const DELETED_DATA = [
  { name: "rides", icon: Route },
  { name: "progress", icon: Trophy },
  { name: "garage", icon: Scooter },
  { name: "profile", icon: UserRound },
] as const;

export function DeleteAccountForm() {
  const { t } = useTranslation("settings");
  const session = useSessionManager();
  const { handle } = useProfile();
  const isPro = useIsPro();
  const entitlements = useEntitlements({ isEnabled: isPro }).data;
  const mayBeSubscribed = entitlements ? isEntitlementRunning(entitlements.subscription, Date.now()) : isPro;
  const [typedHandle, setTypedHandle] = useState("");
  const deleteAccount = useMutation({ mutationFn: () => session.deleteAccount() });

  return (
    <>
      <View className="gap-1">
        <AppText role="heading" variant="title">
          {t("deleteAccount.heading")}
        </AppText>
        <AppText color="onSurfaceVariant">{t("deleteAccount.intro")}</AppText>
      </View>
      <SettingsSection>
        {DELETED_DATA.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`deleteAccount.${name}.title`)}
            subtitle={t(`deleteAccount.${name}.subtitle`)}
          />
        ))}
      </SettingsSection>
      {mayBeSubscribed && (
        <Notice
          icon={CreditCard}
          tone="warning"
          message={t("deleteAccount.subscriptionWarning")}
          action={{ label: t("deleteAccount.openStore"), onPress: openStoreSubscriptions }}
        />
      )}
      <TextField
        label={t("deleteAccount.confirmLabel", { handle })}
        icon={AtSign}
        value={typedHandle}
        onChangeText={setTypedHandle}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <ErrorNotice error={deleteAccount.error} />
      <Button
        variant="danger"
        icon={Trash2}
        label={t("deleteAccount.action")}
        onPress={deleteAccount.mutate}
        isDisabled={normalizeHandle(typedHandle) !== handle}
        isLoading={deleteAccount.isPending}
      />
    </>
  );
}
