import { getLinkPath } from "@kickwatt/client/src/features/recording/startLink/core/launchPath";
import type { LinkService } from "@kickwatt/client/src/ports/LinkService";
import { router } from "expo-router";
import { Emitter } from "./Emitter";

export class FakeLinkService implements LinkService {
  private readonly openedUrls = new Emitter<string>();

  getLaunchLink() {
    return null;
  }

  onLinkOpened(listener: (url: string) => void) {
    return this.openedUrls.addListener(listener);
  }

  /** Delivers url to the listeners and to the router, as the system does. */
  openLink(url: string): void {
    this.openedUrls.emitEvent(url);
    router.navigate(getLinkPath(url));
  }
}
