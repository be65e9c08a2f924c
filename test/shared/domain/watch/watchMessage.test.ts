import { watchCommandReplySchema, watchCommandSchema } from '@shared/domain/watch/watchCommand';
import { parseWatchRequest, watchContextSchema } from '@shared/domain/watch/watchMessage';
import { readWatchExample } from './watchExamples';

describe('the examples that the Swift tests read', () => {
  it.each(readWatchExample('commands'))('accepts the command $type', (command) => {
    expect(watchCommandSchema.parse(command)).toEqual(command);
  });

  it.each(readWatchExample('phoneRequests'))('accepts the request $type', (request) => {
    expect(parseWatchRequest(JSON.stringify(request))).toEqual({ request });
  });

  it.each([
    ['commandReply', watchCommandReplySchema],
    ['context', watchContextSchema],
  ])('accepts the %s', (name, schema) => {
    expect(schema.parse(readWatchExample(name))).toEqual(readWatchExample(name));
  });
});

describe('parseWatchRequest', () => {
  const targetWithoutUnit = { version: 1, type: 'setTarget', body: 'spa', targetTemp: 100 };

  it.each([
    ['a missing payload', undefined, 'invalidRequest'],
    ['text that is not JSON', '{"version":', 'invalidRequest'],
    ['null', 'null', 'invalidRequest'],
    ['an unknown type', '{"version":1,"type":"toggle"}', 'invalidRequest'],
    [
      'a target without its unit',
      JSON.stringify({ version: 1, type: 'command', sentAt: 0, command: targetWithoutUnit }),
      'invalidRequest',
    ],
    ['another version', '{"version":2,"type":"getContext"}', 'unsupportedVersion'],
    ['an oversized request', ' '.repeat(5_000), 'payloadTooLarge'],
  ])('rejects %s', (_description, json, code) => {
    expect(parseWatchRequest(json)).toMatchObject({ error: { code } });
  });
});
