import { type QueryClient } from "@tanstack/react-query";
import { subscribeToQueryData } from "../../api/queryClient";
import type { CrashReporter } from "../../ports/CrashReporter";
import { REMOVED_SCOOTER_IDS_OPTIONS } from "./api/scooters";
import type { DocumentRepository } from "./documents/DocumentRepository";

/** Deletes the documents of every scooter that the server reports as removed. Returns the function that stops it. */
export function startDocumentCleanup(
  queryClient: QueryClient,
  documents: DocumentRepository,
  crashReporter: CrashReporter,
): () => void {
  return subscribeToQueryData(queryClient, REMOVED_SCOOTER_IDS_OPTIONS.queryKey, (scooterIds) => {
    documents.deleteScooterDocuments(scooterIds).catch(crashReporter.reportError);
  });
}
