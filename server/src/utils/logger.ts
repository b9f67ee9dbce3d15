import { pino, type DestinationStream, type Logger } from 'pino';

/** A database error's message and detail can quote a driver's words or point, so only its kind and frames are kept. */
function describe(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, frames: error.stack?.match(/^ {4}at .*/gm) };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, base: null, serializers: { err: describe } }, destination);
}
