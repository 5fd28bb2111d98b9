import { createLogger } from '../../src/logger.js';

/** The production logger, with each line parsed and appended to `logEntries`. */
export function createRecordingLogger() {
  const logEntries = [];
  const logger = createLogger('debug', { write: (line) => logEntries.push(JSON.parse(line)) });
  return { logger, logEntries };
}
