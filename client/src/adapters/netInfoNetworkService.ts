import NetInfo from "@react-native-community/netinfo";
import type { NetworkService } from "../ports/NetworkService";

export function createNetInfoNetworkService(): NetworkService {
  // The default reachability probe would poll a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onConnectionChange: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
