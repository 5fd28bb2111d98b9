import { pino } from 'pino';

export function createRecordingLogger() {
  const logEntries = [];
  const logger = pino({}, { write: (line) => logEntries.push(JSON.parse(line)) });
  return { logger, logEntries };
}
