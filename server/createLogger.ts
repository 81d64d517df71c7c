import {type DestinationStream, type Logger, pino} from 'pino';

/**
 * Omits the message and properties: database and HTTP errors embed request values such as
 * positions.
 */
export function serializeError(error: Error & {code?: unknown; parent?: {code?: unknown}}): object {
  return {
    type: error.name,
    code: error.code ?? error.parent?.code,
    frames: error.stack
      ?.split('\n')
      .filter(line => line.startsWith('    at '))
      .map(line => line.trim()),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
