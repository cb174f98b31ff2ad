import type { RideVolts } from "@kickwatt/core/schemas/volt";
import {
  NetworkError,
  type HttpClient,
  type HttpRequest,
  type HttpResponse,
} from "@kickwatt/client/src/ports/HttpClient";

export const RIDE_IDS = [
  "00000000-0000-4000-8000-000000000001",
  "00000000-0000-4000-8000-000000000002",
] as const;
const OWNER_ID = "00000000-0000-4000-8000-000000000009";

interface OpenRequest extends HttpRequest {
  /** The request reaches the server. Its response is computed now and stays undelivered. */
  executeRequest(): void;
  /** Delivers the server's response, executing the request first if needed. */
  deliverResponse(): void;
  /** Ends the request with errorResponse or a timeout, whether or not it was executed. */
  failRequest(errorResponse?: HttpResponse): void;
}

/** A server for unit tests, which decide when each request arrives and how it ends. A feed page holds one ride. */
export class ManualVoltServer implements HttpClient {
  openRequests: OpenRequest[] = [];
  readonly voltedRideIds = new Set<string>();
  otherVoltCount = 0;

  sendRequest(request: HttpRequest): Promise<HttpResponse> {
    return new Promise((resolve, reject) => {
      let response: HttpResponse | undefined;
      const executeRequest = () => (response ??= { status: 200, body: this.routeRequest(request) });
      const closeRequest = (result: HttpResponse | undefined) => {
        this.openRequests = this.openRequests.filter((other) => other.executeRequest !== executeRequest);
        if (result) resolve(result);
        else reject(new NetworkError(`${request.method} ${request.path} timed out`));
      };
      this.openRequests.push({
        ...request,
        executeRequest,
        deliverResponse: () => closeRequest(executeRequest()),
        failRequest: closeRequest,
      });
    });
  }

  getOpenRequest(method: HttpRequest["method"]): OpenRequest {
    const request = this.openRequests.find((candidate) => candidate.method === method);
    if (!request) throw new Error(`No ${method} request is open`);
    return request;
  }

  getRide(id: string): RideVolts {
    const hasVolted = this.voltedRideIds.has(id);
    const voltCount = this.otherVoltCount + Number(hasVolted);
    return { id, ownerId: OWNER_ID, ownerHandle: "mara", voltCount, hasVolted, recentVoltGivers: [] };
  }

  private routeRequest({ method, path, query }: HttpRequest): unknown {
    if (path === "/feed") {
      return query?.cursor
        ? { items: [this.getRide(RIDE_IDS[1])], nextCursor: null }
        : { items: [this.getRide(RIDE_IDS[0])], nextCursor: "second" };
    }
    const rideId = path.split("/")[2] ?? "";
    if (method === "POST") this.voltedRideIds.add(rideId);
    if (method === "DELETE") this.voltedRideIds.delete(rideId);
    return this.getRide(rideId);
  }
}
