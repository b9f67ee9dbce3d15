import type { Controller } from './wiring';

export const placesController: Controller = () => {};
