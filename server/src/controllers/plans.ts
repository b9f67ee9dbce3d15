import type { Controller } from './wiring';

export const plansController: Controller = () => {};
