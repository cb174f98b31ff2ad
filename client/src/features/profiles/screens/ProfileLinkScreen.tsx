import { handleSchema } from "@kickwatt/core/schemas/profile";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { flattenPages } from "../../../api/paging";
import { QueryContent } from "../../../components/QueryContent";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { Skeleton } from "../../../components/Skeleton";
import { useRiderSearch } from "../../follows/api/riders";
import { MissingRiderState } from "../components/MissingRiderState";

/** The handle is resolved by a search, so the link reveals nothing that a search does not. */
function ProfileRedirect({ handle }: { handle: string }) {
  const { t } = useTranslation("profiles");
  const query = useRiderSearch(handle);
  const rider = flattenPages(query.data).find((match) => match.handle === handle);
  if (rider) return <Redirect href={`/riders/${rider.id}`} />;
  return (
    <QueryContent query={query} skeleton={<Skeleton heights={[310, 146]} />}>
      {() => <MissingRiderState message={t("invite.unknownHandle", { handle })} />}
    </QueryContent>
  );
}

export function ProfileLinkScreen() {
  const { t } = useTranslation("profiles");
  const handle = handleSchema.safeParse(useLocalSearchParams().handle).data;
  return (
    <Screen>
      <ScreenHeader title={t("profile.title")} />
      <ScrollContent>
        {handle ? (
          <ProfileRedirect key={handle} handle={handle} />
        ) : (
          <MissingRiderState message={t("invite.brokenLink")} />
        )}
      </ScrollContent>
    </Screen>
  );
}
