import { accountController } from './account';
import { activitiesController } from './activities';
import { callsController } from './calls';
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
  callsController,
  safetyController,
];
