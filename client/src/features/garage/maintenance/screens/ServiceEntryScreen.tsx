import { getLocales } from "expo-localization";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { flattenPages } from "../../../../api/paging";
import { MissingRecordScreen } from "../../../../components/MissingRecordScreen";
import { Screen } from "../../../../components/Screen";
import { ScreenHeader } from "../../../../components/ScreenHeader";
import { useServiceLog } from "../api/serviceEntries";
import { ServiceEntryForm } from "../components/ServiceEntryForm";

const FALLBACK_CURRENCY = "EUR";

/** Edits the entry entryId, or adds an entry without one. */
export function ServiceEntryScreen() {
  const { t } = useTranslation("maintenance");
  const { scooterId, entryId } = useLocalSearchParams<{ scooterId: string; entryId?: string }>();
  const query = useServiceLog(scooterId);
  const entry = flattenPages(query.data).find(({ id }) => id === entryId);
  const title = t(entryId ? "entryForm.editTitle" : "entryForm.addTitle");
  if (entryId && !entry) {
    return (
      <MissingRecordScreen navigation="close" title={title} query={query} notFoundTitle={t("log.notFound")} />
    );
  }

  const mostUsedCurrency = query.data?.pages[0]?.costTotals[0]?.currency;
  const defaultCurrency = mostUsedCurrency ?? getLocales()[0].currencyCode ?? FALLBACK_CURRENCY;
  return (
    <Screen>
      <ScreenHeader navigation="close" title={title} />
      <ServiceEntryForm scooterId={scooterId} entry={entry} defaultCurrency={defaultCurrency} />
    </Screen>
  );
}
