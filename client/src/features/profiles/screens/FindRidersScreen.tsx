import { normalizeHandle } from "@kickwatt/core/schemas/profile";
import { MAX_RIDER_QUERY_LENGTH } from "@kickwatt/core/schemas/rider";
import SearchX from "lucide-react-native/icons/search-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { flattenPages } from "../../../api/paging";
import { EmptyState } from "../../../components/EmptyState";
import { PagedList } from "../../../components/PagedList";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { SearchField } from "../../../components/SearchField";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { useRiderSearch } from "../../follows/api/riders";
import { FollowableRiderRow } from "../../follows/components/FollowableRiderRow";
import { RiderListSkeleton } from "../../follows/components/RiderRow";
import { RiderSuggestions } from "../components/RiderSuggestions";
import { useInviteAction } from "../hooks/useInviteAction";

function SearchResults({ handle }: { handle: string }) {
  const { t } = useTranslation("profiles");
  const query = useRiderSearch(handle);
  const inviteAction = useInviteAction();
  const noResults = (
    <EmptyState
      icon={SearchX}
      tone="onSurfaceVariant"
      title={t("find.noResultsTitle")}
      message={t("find.noResultsMessage", { handle })}
      action={inviteAction}
    />
  );
  return (
    <PagedList
      query={query}
      items={flattenPages(query.data)}
      keyExtractor={(rider) => rider.id}
      renderItem={(rider) => <FollowableRiderRow rider={rider} />}
      skeleton={<RiderListSkeleton />}
      // Placeholder data is the result for the previous text, so it does not show that handle has no match.
      emptyState={query.isPlaceholderData ? <RiderListSkeleton /> : noResults}
    />
  );
}

export function FindRidersScreen() {
  const { t } = useTranslation("profiles");
  const [text, setText] = useState("");
  const handle = useDebouncedValue(normalizeHandle(text));
  return (
    <Screen>
      <ScreenHeader title={t("find.title")} />
      <View className="px-4 pt-4">
        <SearchField
          label={t("find.search")}
          placeholder={t("find.search")}
          value={text}
          onChangeText={setText}
          maxLength={MAX_RIDER_QUERY_LENGTH}
          clearButtonMode="while-editing"
        />
      </View>
      {handle === "" ? <RiderSuggestions /> : <SearchResults handle={handle} />}
    </Screen>
  );
}
