import type { Controller } from './wiring';

export const linksController: Controller = () => {};
