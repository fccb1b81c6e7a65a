import { format } from 'node:util';

/** Logged errors and warnings. Any that a test does not remove fail it. */
export const consoleMessages = [];

for (const level of ['error', 'warn']) {
  jest.spyOn(console, level).mockImplementation((...values) => consoleMessages.push(format(...values)));
}
