import { useTranslation } from "react-i18next";
import { MissingRecordScreen } from "../../../components/MissingRecordScreen";
import type { RideLookup } from "../hooks/useRideLookup";

/** Replaces a screen of an own ride while the ride loads, or when there is none to show. */
export function RideFallbackScreen({ title, lookup }: { title: string; lookup: RideLookup }) {
  const { t } = useTranslation("rides");
  const failure = lookup.status === "failed" ? lookup : null;
  const query = {
    isFetching: lookup.status === "loading",
    error: failure?.error ?? null,
    refetch: () => failure?.retry(),
  };
  return <MissingRecordScreen title={title} query={query} notFoundTitle={t("notFound")} />;
}
