export { findRoads, roadAt } from './highways';
