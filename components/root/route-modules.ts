/** Metro replaces this call with the modules of app/. */
export const routeModules = require.context("../../app", true, /\.tsx$/);
