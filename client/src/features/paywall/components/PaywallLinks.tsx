import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { TextLink } from "../../../components/TextLink";
import type { LegalDocumentName } from "../../legal/components/LegalDocument";
import { LegalSheet } from "../../legal/components/LegalSheet";
import type { Checkout } from "../api/checkout";

export function PaywallLinks({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation("billing");
  const [documentName, setDocumentName] = useState<LegalDocumentName | null>(null);
  return (
    <View className="-mx-4 -mb-3 -mt-2 flex-row flex-wrap justify-center">
      <Pressable
        role="button"
        aria-label={t("restore")}
        disabled={checkout.isPending}
        onPress={() => checkout.mutate({ action: "restore" })}
        className="min-h-11 justify-center px-2 active:opacity-60"
      >
        <AppText variant="label">{t("restore")}</AppText>
      </Pressable>
      <TextLink label={t("terms")} onPress={() => setDocumentName("terms")} />
      <TextLink label={t("privacy")} onPress={() => setDocumentName("privacy")} />
      {documentName && <LegalSheet name={documentName} onClose={() => setDocumentName(null)} />}
    </View>
  );
}
