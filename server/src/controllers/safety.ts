import type { Controller } from './wiring';

export const safetyController: Controller = () => {};
