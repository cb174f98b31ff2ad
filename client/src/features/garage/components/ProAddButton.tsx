import type { ProFeature } from "@kickwatt/core/entitlement/proFeatures";
import Plus from "lucide-react-native/icons/plus";
import { Pressable } from "react-native";
import { AppText } from "../../../components/AppText";
import { useTheme } from "../../../theme/useTheme";
import { ProChip } from "../../../services/pro/ProChip";
import { useIsPro } from "../../../services/pro/useIsPro";
import { openPaywall } from "../../../services/pro/openPaywall";

interface ProAddButtonProps {
  feature: ProFeature;
  label: string;
  onPress: () => void;
}

/** Ends a list of cards. For a free rider it opens the Paywall for feature instead of calling onPress. */
export function ProAddButton({ feature, label, onPress }: ProAddButtonProps) {
  const { colors } = useTheme();
  const isPro = useIsPro();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => (isPro ? onPress() : openPaywall(feature))}
      className="min-h-16 flex-row items-center justify-center gap-2 rounded-card border-2 border-dashed border-outline px-4 py-2 active:opacity-60"
    >
      <Plus size={20} color={colors.primary} strokeWidth={2.4} />
      <AppText variant="strong" color="primary" className="shrink">
        {label}
      </AppText>
      {!isPro && <ProChip />}
    </Pressable>
  );
}
