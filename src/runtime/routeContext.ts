/** The route files. Both entry points use this, so that `dev/` needs no `app/` of its own. */
export const routeContext = require.context('../../app', true, /\.tsx?$/);
