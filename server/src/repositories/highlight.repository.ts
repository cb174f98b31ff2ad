// Highlights are read from the rides that exist now, so no edit, deletion or late upload has to update them.

/** Hidden rides are included, so that a shorter ride is never called the longest. */
const EARLIER_RIDES = `rides AS earlier
  WHERE earlier.owner_id = rides.owner_id AND earlier.status = 'verified' AND earlier.started_at < rides.started_at`;

/**
 * Reads the owner's rides backwards from this one, and stops at the ride that began the streak: one with no ride on
 * the day before. Rides on the 3rd, 5th, 6th, 6th and 7th give the last one 7 - 5 + 1 = 3. A day's second ride stops
 * at itself. Only the owner's count includes hidden rides, because it would show others the days of those rides.
 */
const STREAK_DAY_COUNT = `(
  SELECT rides.local_date - ride_dates.local_date + 1 FROM (
    SELECT started_at, local_date, lead(local_date) OVER (ORDER BY started_at DESC) AS previous_date
    FROM rides AS counted
    WHERE counted.owner_id = rides.owner_id AND counted.status = 'verified' AND counted.started_at <= rides.started_at
      AND (rides.owner_id = $1 OR NOT counted.is_hidden_from_others)
  ) AS ride_dates
  WHERE previous_date IS NULL OR previous_date < ride_dates.local_date - 1 OR previous_date >= rides.local_date
  ORDER BY ride_dates.started_at DESC LIMIT 1
)`;

/** The RideHighlights of the row "rides" for viewer $1, or null for a ride that is not verified. */
export const RIDE_HIGHLIGHTS = `CASE WHEN rides.status = 'verified' THEN json_build_object(
  'badges', ARRAY(
    SELECT DISTINCT ON (code) json_build_object('code', code, 'tier', tier)
    FROM profile_badges JOIN badges ON badges.id = badge_id
    WHERE profile_badges.ride_id = rides.id ORDER BY code, threshold DESC
  ),
  'isFirstRide', NOT EXISTS (SELECT FROM ${EARLIER_RIDES}),
  'isLongestRide', NOT EXISTS (SELECT FROM ${EARLIER_RIDES} AND earlier.distance_m >= rides.distance_m)
    AND EXISTS (SELECT FROM ${EARLIER_RIDES}),
  'streakDayCount', ${STREAK_DAY_COUNT}
) END`;
