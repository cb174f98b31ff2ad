import type { LeaderboardFilter } from "@kickwatt/core/schemas/leaderboard";
import Globe from "lucide-react-native/icons/globe";
import Trophy from "lucide-react-native/icons/trophy";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";

interface EmptyLeaderboardProps {
  filter: LeaderboardFilter;
  onShowWorld: () => void;
}

export function EmptyLeaderboard({ filter, onShowWorld }: EmptyLeaderboardProps) {
  const { t } = useTranslation("leaderboards");
  return (
    <EmptyState
      icon={Trophy}
      tone="volt"
      title={t(`empty.${filter.period}`)}
      action={
        filter.scope === "world"
          ? undefined
          : { label: t("empty.showWorld"), icon: Globe, variant: "secondary", onPress: onShowWorld }
      }
    />
  );
}
