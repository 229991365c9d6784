/** Replaces `console.warn` with a silent mock until the end of the test, and returns the mock. */
export function captureWarnings() {
  return jest.spyOn(console, 'warn').mockImplementation(() => {});
}
