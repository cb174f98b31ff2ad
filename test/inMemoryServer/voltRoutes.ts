import { createTestPage } from "./fixtures";
import { createErrorResponse, createResponse, type PublicRoutes, type RouteContext } from "./state";

function getViewerId({ state, sessionToken }: RouteContext) {
  return state.accountsBySessionToken.get(sessionToken ?? "")?.id;
}

function updateVolt(context: RouteContext, hasVolted: boolean) {
  const { state, id } = context;
  const ride = state.rides.get(id);
  if (!ride) return createErrorResponse("not_found");
  if (ride.ownerId === getViewerId(context)) return createErrorResponse("own_ride");
  const voltState = { voltCount: ride.voltCount - Number(ride.hasVolted) + Number(hasVolted), hasVolted };
  state.rides.set(id, { ...ride, ...voltState });
  return createResponse(voltState);
}

/** Follows and givers are not modelled: the feed holds every other rider's ride, and a ride has one hasVolted. */
export const VOLT_ROUTES = {
  "GET /feed": (context) => {
    const rides = [...context.state.rides.values()].filter(({ ownerId }) => ownerId !== getViewerId(context));
    return createResponse(createTestPage(rides.sort((a, b) => b.startedAt.localeCompare(a.startedAt))));
  },
  "POST /rides/:id/volt": (context) => updateVolt(context, true),
  "DELETE /rides/:id/volt": (context) => updateVolt(context, false),
} satisfies PublicRoutes;
