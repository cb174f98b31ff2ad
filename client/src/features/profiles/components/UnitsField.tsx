import { UNITS, type Units } from "@kickwatt/core/units/conversions";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { SegmentedControl } from "../../../components/SegmentedControl";

export function UnitsField({ value, onChange }: { value: Units; onChange: (units: Units) => void }) {
  const { t } = useTranslation();
  const options = UNITS.map((units) => ({ value: units, label: t(`units.${units}`) }));
  return (
    <View className="gap-1.5">
      <AppText variant="label" className="px-1">
        {t("units.label")}
      </AppText>
      <SegmentedControl
        accessibilityLabel={t("units.label")}
        options={options}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
