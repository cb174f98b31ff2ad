import { router } from "expo-router";

/** A screen that a link opened has no history, so it leads to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
