import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { navigateBack } from "./navigateBack";
import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";
import { ScrollContent } from "./ScrollContent";
import { Skeleton } from "./Skeleton";

interface MissingRecordScreenProps {
  title: string;
  navigation?: "back" | "close";
  /** The list in which the record was looked up. */
  query: { isFetching: boolean; error: Error | null; refetch: () => unknown };
  notFoundTitle: string;
}

/** Replaces a screen about one record while that record is loading, failed to load or no longer exists. */
export function MissingRecordScreen({
  title,
  navigation = "back",
  query,
  notFoundTitle,
}: MissingRecordScreenProps) {
  const { t } = useTranslation();

  function renderState() {
    if (query.isFetching) return <Skeleton heights={[104, 84, 84]} />;
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return (
      <EmptyState
        icon={SearchX}
        tone="onSurfaceVariant"
        title={notFoundTitle}
        action={{ label: t(navigation), variant: "secondary", onPress: navigateBack }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={title} navigation={navigation} />
      <ScrollContent>{renderState()}</ScrollContent>
    </Screen>
  );
}
