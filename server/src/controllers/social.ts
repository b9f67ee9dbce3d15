import type { Controller } from './wiring';

export const socialController: Controller = () => {};
