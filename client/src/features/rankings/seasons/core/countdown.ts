import type { CurrentSeason, Season } from "@kickwatt/core/schemas/season";
import { SECOND_MS } from "@kickwatt/core/units/conversions";
import moment from "moment";

export interface RemainingTime {
  days: number;
  hours: number;
  minutes: number;
  seconds: number;
}

export interface SeasonCountdown {
  /** A running season counts down to its end, an upcoming one to its start. */
  phase: "running" | "upcoming";
  season: Season;
  remainingTime: RemainingTime;
  cityRank: number | null;
}

export interface SeasonStatus {
  /** Null between seasons while no next season is scheduled. */
  countdown: SeasonCountdown | null;
  previousSeason: Season | null;
}

export function computeRemainingTime(deadline: string, nowMs: number): RemainingTime {
  const duration = moment.duration(Math.ceil((Date.parse(deadline) - nowMs) / SECOND_MS), "seconds");
  return {
    // days() wraps at the length of a month.
    days: Math.floor(duration.asDays()),
    hours: duration.hours(),
    minutes: duration.minutes(),
    seconds: duration.seconds(),
  };
}

/** Applies nowMs to a response that may be older than the season's end, so that seasons roll over offline too. */
export function computeSeasonStatus(response: CurrentSeason, nowMs: number): SeasonStatus {
  const seasons = [response.season, response.nextSeason].filter((season) => season !== null);
  const endedSeasons = seasons.filter((season) => Date.parse(season.endsAt) <= nowMs);
  const previousSeason = endedSeasons.at(-1) ?? response.previousSeason;
  const season = seasons[endedSeasons.length];
  if (!season) return { countdown: null, previousSeason };

  const isCurrentOnServer = season === response.season;
  const isRunning = isCurrentOnServer || Date.parse(season.startsAt) <= nowMs;
  return {
    previousSeason,
    countdown: {
      phase: isRunning ? "running" : "upcoming",
      season,
      remainingTime: computeRemainingTime(isRunning ? season.endsAt : season.startsAt, nowMs),
      cityRank: isCurrentOnServer ? response.cityRank : null,
    },
  };
}

/** True once a season has ended or started since the server sent response. */
export function hasSeasonChanged({ season, nextSeason }: CurrentSeason, nowMs: number): boolean {
  const nextChangeAt = season?.endsAt ?? nextSeason?.startsAt;
  return nextChangeAt !== undefined && Date.parse(nextChangeAt) <= nowMs;
}
