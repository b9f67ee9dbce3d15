import { accountController } from './account';
import { activitiesController } from './activities';
import { callsController } from './calls';
import { chatController } from './chat';
import { friendsController } from './friends';
import { linksController } from './links';
import { noticesController } from './notices';
import { pagesController } from './pages';
import { peopleController } from './people';
import { placesController } from './places';
import { plansController } from './plans';
import { profileController } from './profile';
import { replicaController } from './replica';
import { safetyController } from './safety';
import type { Controller } from './wiring';

export const CONTROLLERS: Controller[] = [
  accountController,
  profileController,
  peopleController,
  placesController,
  activitiesController,
  linksController,
  plansController,
  friendsController,
  chatController,
  noticesController,
  callsController,
  safetyController,
  replicaController,
  pagesController,
];
