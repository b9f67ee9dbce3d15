import type { Controller } from './wiring';

export const activitiesController: Controller = () => {};
