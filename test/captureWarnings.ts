import { format } from 'node:util';

/** Fails each test that logs a warning or an error which it has not captured. */
export function failOnConsoleOutput() {
  const messages = [];
  const recordMessage = (...values) => messages.push(format(...values));

  beforeEach(() => {
    Object.assign(console, { warn: recordMessage, error: recordMessage });
  });

  afterEach(() => {
    if (messages.length > 0) {
      throw new Error(`Unexpected console output:\n${messages.splice(0).join('\n')}`);
    }
  });
}

/** Replaces `console[method]` with a silent mock until the end of the test, and returns the mock. */
export function captureWarnings(method = 'warn') {
  console[method] = jest.fn();
  return console[method];
}
