/** The route files. Metro resolves the directory while it bundles. */
export const routeContext = require.context("../../app", true, /\.tsx?$/);
