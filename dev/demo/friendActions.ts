import { createRecording } from "@kickwatt/core/testing/syntheticTrack";
import type { Dependencies } from "@kickwatt/server/composition/dependencies";
import { queryOptionalRow } from "@kickwatt/server/db/database";
import type { Viewer } from "@kickwatt/server/repositories/session.repository";
import { listRides } from "@kickwatt/server/services/ride.service";
import { authenticateSession } from "@kickwatt/server/services/session.service";
import { giveVolt } from "@kickwatt/server/services/volt.service";
import { SeededRandom } from "../simulator/SeededRandom";
import { CITY_IDS, createDemoSession } from "./demoAccounts";
import { DEMO_RIDERS } from "./demoRiders";
import { getCyclicItem } from "./getCyclicItem";
import { createDemoRecording } from "./routes/createDemoRecording";
import { createStreetPath } from "./routes/createStreetPath";
import { BERLIN } from "./routes/demoCities";
import { uploadDemoRide } from "./uploadDemoRide";

const DEMO_HANDLES = DEMO_RIDERS.map((rider) => rider.handle);
const CANDIDATE_RIDE_COUNT = 5;

interface FriendAction {
  handle: string;
  rideId: string;
}

async function signInDemoRider(dependencies: Dependencies, handle: string): Promise<Viewer> {
  const { sessionToken } = await createDemoSession(dependencies, handle);
  return authenticateSession(dependencies, sessionToken);
}

/** The first 2 to 3 km of a Berlin commute. */
function createShortRecording(endedAtMs: number) {
  const path = createStreetPath(getCyclicItem(BERLIN.commutes, endedAtMs).slice(0, 3));
  const recording = createDemoRecording(new SeededRandom(endedAtMs), {
    legs: [{ path, cruiseSpeedKmh: 25 }],
    startedAtMs: 0,
    fixIntervalSeconds: 1,
  });
  const offsetMs = endedAtMs - recording.endedAtMs;
  return createRecording(recording.points.map((point) => ({ ...point, t: point.t + offsetMs })));
}

/** A demo rider in the viewer's feed finishes a short Berlin ride now. Returns null when it would overlap a ride of each. */
export async function finishFriendRide(
  dependencies: Dependencies,
  viewer: Viewer,
): Promise<FriendAction | null> {
  const recording = createShortRecording(Date.now());
  const friend = await queryOptionalRow<{ handle: string; scooterId: string }>(
    dependencies.pool,
    `SELECT handle, scooters.id AS "scooterId"
     FROM follows
     JOIN profiles ON profiles.id = followee_id
     JOIN scooters ON scooters.owner_id = profiles.id AND removed_at IS NULL
     WHERE follower_id = $1 AND state = 'accepted' AND visibility <> 'private' AND handle = ANY($2) AND city_id = $3
       AND NOT EXISTS (SELECT FROM rides WHERE owner_id = profiles.id AND ended_at >= $4)
     ORDER BY random() LIMIT 1`,
    [viewer.id, DEMO_HANDLES, CITY_IDS.berlin, new Date(recording.startedAtMs)],
  );
  if (!friend) return null;

  const rider = { ...(await signInDemoRider(dependencies, friend.handle)), scooterId: friend.scooterId };
  const ride = await uploadDemoRide(dependencies, rider, recording);
  return { handle: friend.handle, rideId: ride.id };
}

/** A demo rider gives a volt to the viewer's newest ride that can get one. Returns null when there is none. */
export async function giveFriendVolt(
  dependencies: Dependencies,
  viewer: Viewer,
): Promise<FriendAction | null> {
  const candidates = [];
  for (const handle of DEMO_HANDLES) {
    const giver = await signInDemoRider(dependencies, handle);
    if (giver.id === viewer.id) continue;
    const visibleRides = await listRides(dependencies, giver, viewer.id, { limit: CANDIDATE_RIDE_COUNT });
    const ride = visibleRides.items.find(({ hasVolted }) => !hasVolted);
    if (ride) candidates.push({ handle, giver, ride });
  }
  const [candidate] = candidates.sort((first, second) =>
    second.ride.startedAt.localeCompare(first.ride.startedAt),
  );
  if (!candidate) return null;

  await giveVolt(dependencies, candidate.giver, candidate.ride.id);
  return { handle: candidate.handle, rideId: candidate.ride.id };
}
