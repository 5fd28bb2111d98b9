/** Suppresses `logError` output in a test file that injects failures. */
export function silenceErrorLog() {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));
}
