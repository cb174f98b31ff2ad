/** The demo riders behind the dev panel's "Free rider" and "Pro rider". */
export const TEST_LOGIN_HANDLES = { free: "sam", pro: "alex" };

/** Their email is <handle>@kickwatt.example. */
export const TEST_LOGIN_PASSWORD = "kickwatt-demo";
