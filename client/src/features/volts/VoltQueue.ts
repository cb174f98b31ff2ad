// SCAFFOLD(volts)
import type { QueryClient } from "@tanstack/react-query";
import type { ApiClient } from "../../api/ApiClient";
import type { AppServices } from "../../composition/createAppServices";
interface QueueDependencies extends Pick<AppServices, "crashReporter"> {
  profileId: string;
  api: ApiClient;
  queryClient: QueryClient;
}
export class VoltQueue {
  static async startQueue(_dependencies: QueueDependencies): Promise<VoltQueue> {
    return new VoltQueue();
  }
  stopQueue(): void {}
}
