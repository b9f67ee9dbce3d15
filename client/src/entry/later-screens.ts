/** Every route. Those that the entry holds are not bundled a second time. */
export const routes = require.context('../app', true, /(?<!\.test)\.tsx$/);
