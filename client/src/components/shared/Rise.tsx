export { Rise } from './motion';
