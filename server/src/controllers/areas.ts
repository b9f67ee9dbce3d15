import { accountController } from './account';
import { activitiesController } from './activities';
import { peopleController } from './people';
import { placesController } from './places';
import { safetyController } from './safety';
import { socialController } from './social';
import type { Controller } from './wiring';

export const CONTROLLERS: Controller[] = [
  accountController,
  peopleController,
  placesController,
  activitiesController,
  socialController,
  safetyController,
];
