import {
  NetworkError,
  type HttpClient,
  type HttpRequest,
  type HttpResponse,
} from "@kickwatt/client/src/ports/HttpClient";
import type { Profile } from "@kickwatt/core/schemas/profile";
import { ZodError } from "zod";
import { ACCOUNT_ROUTES, SIGN_IN_ROUTES } from "./accountRoutes";
import { createTestProfile, createTestScooter } from "./fixtures";
import { RIDE_ROUTES } from "./rideRoutes";
import { SCOOTER_ROUTES } from "./scooterRoutes";
import {
  createErrorResponse,
  createResponse,
  ServerState,
  type RouteHandler,
  type SessionRoutes,
} from "./state";
import { VOLT_ROUTES } from "./voltRoutes";

const SESSION_ROUTES: SessionRoutes = {
  ...ACCOUNT_ROUTES,
  ...SCOOTER_ROUTES,
  ...RIDE_ROUTES,
  ...VOLT_ROUTES,
};
export const IMPLEMENTED_ROUTE_KEYS = Object.keys({ ...SIGN_IN_ROUTES, ...SESSION_ROUTES });
const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/g;

/** "GET /rides/:id" for a request to /rides/<uuid>. */
function getRouteKey({ method, path }: HttpRequest) {
  return `${method} ${path.replace(UUID_PATTERN, ":id")}`;
}

/** A route handler that never answers. */
export function simulateTimeout(): never {
  throw new NetworkError("The request timed out");
}

/** The server's stand-in for app tests. A test supplies the responses of any route that it lacks. */
export class InMemoryServer implements HttpClient {
  readonly state = new ServerState();
  readonly requests: HttpRequest[] = [];
  private readonly overrides = new Map<string, RouteHandler>();

  createRider(profileOverrides: Partial<Profile> = {}) {
    const profile = createTestProfile(profileOverrides);
    const account = { id: profile.id, email: profile.email, profile };
    const scooter = createTestScooter({ ownerId: profile.id });
    this.state.accounts.push(account);
    this.state.scooters.push(scooter);
    return { sessionToken: this.state.createSession(account).sessionToken, account, profile, scooter };
  }

  overrideRoute(routeKey: string, handler: RouteHandler) {
    this.overrides.set(routeKey, handler);
  }

  /** Answers routeKey with 200 and body. */
  stubResponse(routeKey: string, body: unknown) {
    this.overrideRoute(routeKey, () => createResponse(body));
  }

  restoreRoute(routeKey: string) {
    this.overrides.delete(routeKey);
  }

  listRequests(routeKey: string) {
    return this.requests.filter((request) => getRouteKey(request) === routeKey);
  }

  async sendRequest(request: HttpRequest): Promise<HttpResponse> {
    this.requests.push(request);
    try {
      // The copy keeps the app from sharing objects with the state.
      return JSON.parse(JSON.stringify(await this.routeRequest(request)));
    } catch (error) {
      if (error instanceof ZodError) return createErrorResponse("validation_failed");
      throw error;
    }
  }

  private routeRequest(request: HttpRequest) {
    const routeKey = getRouteKey(request);
    const context = { ...request, state: this.state, id: request.path.match(UUID_PATTERN)?.at(-1) ?? "" };
    const publicHandler = this.overrides.get(routeKey) ?? SIGN_IN_ROUTES[routeKey];
    if (publicHandler) return publicHandler(context);

    const account = this.state.accountsBySessionToken.get(request.sessionToken ?? "");
    if (!account) return createErrorResponse("unauthenticated");
    return SESSION_ROUTES[routeKey]?.({ ...context, account }) ?? createErrorResponse("not_found");
  }
}
