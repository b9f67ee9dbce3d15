export { askPermission, isPermitted } from './permission';
export { isPaused, locationStatus, startReporting, syncLocation, type LocationStatus } from './reporter';
export {
  changeSafeguards,
  forgetSafeguards,
  PLACE_NAME_LENGTH,
  PlaceName,
  readSafeguards,
  type PrivatePlace,
  type Safeguards,
} from './safeguards';
export { addPrivatePlace, blurredPoint, parkAtSample, pinExposure } from './sensor';
