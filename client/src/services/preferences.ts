import { stored } from './stored';

export const preferences = stored('preferences', {
  units: 'km' as 'km' | 'mi',
  /** True from Profile Setup until Location Permission is done. */
  locationStepDue: false,
});
