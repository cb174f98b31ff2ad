import { idSchema } from "@kickwatt/core/schemas/common";
import type { CronItem, TaskList } from "graphile-worker";
import { z } from "zod";
import type { Dependencies } from "../composition/dependencies";
import { expireUploads } from "../services/rideUpload.service";
import { purgeExpiredCredentials } from "../services/session.service";
import { purgeLeaderboards } from "../services/sharedCounts.service";
import { requeueStalledRides, verifyUploadedRide } from "../services/verification.service";
import { storeRideWeather } from "../services/weather.service";

const rideJobSchema = z.object({ rideId: idSchema });

export const SCHEDULED_TASKS: CronItem[] = [
  { task: "requeue_stalled_rides", match: "* * * * *" },
  { task: "purge_expired_credentials", match: "0 * * * *" },
  { task: "expire_uploads", match: "20 * * * *" },
  { task: "purge_leaderboards", match: "40 * * * *" },
];

export function createTaskList(dependencies: Dependencies): TaskList {
  return {
    verify_ride: (payload) => verifyUploadedRide(dependencies, rideJobSchema.parse(payload).rideId),
    requeue_stalled_rides: () => requeueStalledRides(dependencies),
    purge_expired_credentials: () => purgeExpiredCredentials(dependencies),
    expire_uploads: () => expireUploads(dependencies),
    purge_leaderboards: (_payload, { abortSignal }) => purgeLeaderboards(dependencies, abortSignal),
  };
}

export function createWeatherTaskList(dependencies: Dependencies): TaskList {
  return {
    fetch_weather: (payload) => storeRideWeather(dependencies, rideJobSchema.parse(payload).rideId),
  };
}
