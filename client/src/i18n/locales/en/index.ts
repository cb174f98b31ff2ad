import auth from "./auth.json";
import common from "./common.json";
import errors from "./errors.json";
import garage from "./garage.json";
import home from "./home.json";
import recording from "./recording.json";
import rides from "./rides.json";

export const en = { auth, common, errors, garage, home, recording, rides };
