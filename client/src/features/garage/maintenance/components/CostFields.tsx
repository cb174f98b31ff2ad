import {
  CENTS_PER_UNIT,
  MAX_COST_CENTS,
  type ServiceEntryRequest,
} from "@kickwatt/core/schemas/serviceEntry";
import Wallet from "lucide-react-native/icons/wallet";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, PressableCard } from "../../../../components/Card";
import { ChipButton } from "../../../../components/Chip";
import { FormTextField } from "../../../../components/FormTextField";
import { ListRow } from "../../../../components/ListRow";
import { useFormatters } from "../../../../services/useFormatters";
import { ProChip } from "../../../../services/pro/ProChip";
import { useIsPro } from "../../../../services/pro/useIsPro";
import { openPaywall } from "../../../../services/pro/openPaywall";
import { AmountField } from "../../components/AmountField";
import type { EntryFormInput } from "../core/serviceEntryForm";

interface CostFieldsProps {
  control: Control<EntryFormInput, unknown, ServiceEntryRequest>;
}

/** Without Pro, a cost that was recorded before a downgrade can be read and removed. */
function LockedCost({ control }: CostFieldsProps) {
  const { t } = useTranslation("maintenance");
  const { field: costField } = useController({ control, name: "costCents" });
  const currency = useWatch({ control, name: "currency" });

  if (costField.value === "") {
    return (
      <PressableCard
        accessibilityLabel={t("entryForm.costLocked")}
        onPress={() => openPaywall("costTracking")}
        className="py-2"
      >
        <ListRow
          icon={Wallet}
          title={t("entryForm.costLocked")}
          subtitle={t("entryForm.costLockedMessage")}
          accessory={<ProChip />}
        />
      </PressableCard>
    );
  }
  return (
    <Card className="py-2">
      <ListRow
        icon={Wallet}
        title={`${costField.value} ${currency}`}
        subtitle={t("entryForm.costKeptMessage")}
        accessory={
          <ChipButton tone="error" label={t("entryForm.removeCost")} onPress={() => costField.onChange("")} />
        }
      />
    </Card>
  );
}

export function CostFields({ control }: CostFieldsProps) {
  const { t } = useTranslation("maintenance");
  const { formatNumber } = useFormatters();
  const isPro = useIsPro();
  if (!isPro) return <LockedCost control={control} />;

  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        <AmountField
          control={control}
          name="costCents"
          label={t("entryForm.cost")}
          placeholder={formatNumber(0, 2)}
          invalidMessage={t("entryForm.costInvalid", { max: formatNumber(MAX_COST_CENTS / CENTS_PER_UNIT) })}
        />
      </View>
      <View className="w-32">
        <FormTextField
          control={control}
          name="currency"
          label={t("entryForm.currency")}
          invalidMessage={t("entryForm.currencyInvalid")}
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
        />
      </View>
    </View>
  );
}
