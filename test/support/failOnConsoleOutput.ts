import { format } from 'node:util';

// Importing this module makes console.error and console.warn fail the running test. A test that expects one
// replaces the method itself: jest.spyOn(console, 'error').mockImplementation(() => undefined).

let messages: string[] = [];

beforeEach(() => {
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...consoleArguments) => {
      messages.push(`console.${method}: ${format(...consoleArguments)}`);
    });
  }
});

afterEach(() => {
  const unexpectedMessages = messages;
  messages = [];
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${unexpectedMessages.join('\n\n')}`);
  }
});
