import type { Controller } from './wiring';

export const pagesController: Controller = () => {};
