import achievements from "./achievements.json";
import activity from "./activity.json";
import analytics from "./analytics.json";
import auth from "./auth.json";
import billing from "./billing.json";
import common from "./common.json";
import documents from "./documents.json";
import entryPoints from "./entryPoints.json";
import errors from "./errors.json";
import feed from "./feed.json";
import garage from "./garage.json";
import home from "./home.json";
import leaderboards from "./leaderboards.json";
import legal from "./legal.json";
import maintenance from "./maintenance.json";
import profiles from "./profiles.json";
import recording from "./recording.json";
import rides from "./rides.json";
import seasons from "./seasons.json";
import settings from "./settings.json";
import share from "./share.json";
import territory from "./territory.json";
import volts from "./volts.json";

export const de = {
  achievements,
  activity,
  analytics,
  auth,
  billing,
  common,
  documents,
  entryPoints,
  errors,
  feed,
  garage,
  home,
  leaderboards,
  legal,
  maintenance,
  profiles,
  recording,
  rides,
  seasons,
  settings,
  share,
  territory,
  volts,
};
