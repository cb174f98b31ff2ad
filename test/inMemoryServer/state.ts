import { randomUUID } from "node:crypto";
import type { HttpRequest, HttpResponse } from "@kickwatt/client/src/ports/HttpClient";
import type { SignInResponse } from "@kickwatt/core/schemas/auth";
import { ERROR_STATUSES, type ErrorCode } from "@kickwatt/core/schemas/error";
import type { Profile } from "@kickwatt/core/schemas/profile";
import type { Ride, RidePoint } from "@kickwatt/core/schemas/ride";
import type { CreateRideRequest } from "@kickwatt/core/schemas/rideUpload";
import type { Scooter } from "@kickwatt/core/schemas/scooter";

export interface Account {
  id: string;
  email: string;
  password?: string;
  profile: Profile | null;
}

export class ServerState {
  readonly accounts: Account[] = [];
  readonly accountsBySessionToken = new Map<string, Account>();
  /** The unused sign-in mails, newest first. */
  mails: { to: string; token: string; code: string }[] = [];
  scooters: Scooter[] = [];
  readonly rides = new Map<string, Ride>();
  readonly uploads = new Map<string, { request: CreateRideRequest; pointsByIndex: Map<number, RidePoint> }>();
  readonly deletedRideIds = new Set<string>();

  createSession(account: Account): SignInResponse {
    const sessionToken = randomUUID();
    this.accountsBySessionToken.set(sessionToken, account);
    return { sessionToken, profile: account.profile };
  }
}

export interface RouteContext extends HttpRequest {
  state: ServerState;
  /** The value of the path's :id segment. */
  id: string;
}

export type RouteHandler<Context = RouteContext> = (context: Context) => HttpResponse | Promise<HttpResponse>;

/** Keyed like "GET /rides/:id". */
export type PublicRoutes = Record<string, RouteHandler>;
export type SessionRoutes = Record<string, RouteHandler<RouteContext & { account: Account }>>;

export function createResponse(body: unknown, status = 200): HttpResponse {
  return { status, body };
}

export function createErrorResponse(code: ErrorCode): HttpResponse {
  return createResponse({ error: { code, message: code } }, ERROR_STATUSES[code]);
}
