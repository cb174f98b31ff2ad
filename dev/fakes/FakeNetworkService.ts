import { NetworkError, type HttpClient } from "@kickwatt/client/src/ports/HttpClient";
import type { NetworkService } from "@kickwatt/client/src/ports/NetworkService";
import { createStore } from "zustand";

export class FakeNetworkService implements NetworkService {
  readonly store = createStore(() => ({ isOnline: true }));

  onConnectionChange(listener: (isOnline: boolean) => void) {
    listener(this.store.getState().isOnline);
    return this.store.subscribe(({ isOnline }) => listener(isOnline));
  }

  /** Returns a client whose requests fail while this network is offline. */
  wrapHttpClient(http: HttpClient): HttpClient {
    return {
      sendRequest: async (request) => {
        if (!this.store.getState().isOnline) {
          throw new NetworkError(`${request.method} ${request.path} failed: offline`);
        }
        return http.sendRequest(request);
      },
    };
  }
}
