import type { Controller } from './wiring';

export const peopleController: Controller = () => {};
