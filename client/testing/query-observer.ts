/** For tests outside the client, whose packages they cannot name. */
export { QueryObserver } from '@tanstack/react-query';
