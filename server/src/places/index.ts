export { labelFor, townNear } from './label';
export { searchPlaces } from './search';
export { timeZoneAt } from './time-zone';
