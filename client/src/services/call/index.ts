import { emit, onConnect, onPush } from '../socket';
import { devices } from './devices';
import { createCallMachine } from './machine';

export const calls = createCallMachine({ emit, onConnect, onPush }, devices);
