import { parseArgs } from 'node:util';
import { parseAddress, parsePort } from '../../shared/domain/input/address';
import type { ParseResult } from '../../shared/domain/input/parseResult';
import { MAX_REMOTE_PASSWORD_LENGTH, parseRemotePassword } from '../../shared/domain/input/remotePassword';
import { parseSystemName } from '../../shared/domain/input/systemName';
import { UsageError, type CliAction } from './CliCommand';
import { COMMANDS } from './commands';
import { isSameKeyword } from './parseArgument';
import { formatSynopsis } from './usage';

/** Longer than any valid argument, including a pasted URL. */
const MAX_ARGUMENT_LENGTH = 500;

const OPTIONS = {
  host: { type: 'string' },
  port: { type: 'string' },
  'system-name': { type: 'string' },
  password: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
} as const;

const INPUT_ERROR_TEXTS = {
  addressEmpty: 'is empty',
  addressTooLong: 'is too long',
  addressOctetCount: 'must have four numbers, as in 192.168.1.20',
  addressOctetRange: 'has a number above 255',
  addressHttps: 'cannot use HTTPS',
  addressInvalid: 'is neither an IPv4 address nor a host name',
  portInvalid: 'needs a port from 1 to 65535',
  systemNameEmpty: 'is empty',
  systemNameCharacters: 'may contain only the digits 0-9 and A-F',
  systemNameLength: 'must have six digits, as in "Pentair: 01-23-45"',
  passwordTooLong: `has more than ${MAX_REMOTE_PASSWORD_LENGTH} characters`,
  passwordCharacters: 'has a character outside Latin-1',
};

export type Destination =
  | { path: 'local'; host: string; port: number | null; password: string }
  | { path: 'remote'; systemName: string; password: string };

export interface Invocation {
  action: CliAction;
  destination: Destination;
}

type Arguments = ReturnType<typeof parseArgs<{ options: typeof OPTIONS; allowPositionals: true }>>;

/** Returns null when the user asks for the usage text. Throws UsageError. */
export function parseCommandLine(commandLine: string[]): Invocation | null {
  const { values, positionals } = splitArguments(commandLine);
  if (values.help || isSameKeyword('help', positionals[0] ?? '')) {
    return null;
  }
  return { action: parseAction(positionals), destination: parseDestination(values) };
}

function splitArguments(commandLine: string[]): Arguments {
  const oversizedIndex = commandLine.findIndex(({ length }) => length > MAX_ARGUMENT_LENGTH);
  if (oversizedIndex >= 0) {
    throw new UsageError(`Argument ${oversizedIndex + 1} has more than ${MAX_ARGUMENT_LENGTH} characters`);
  }
  try {
    return parseArgs({ args: commandLine, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new UsageError((error as Error).message);
  }
}

function parseAction([name, ...commandArguments]: string[]): CliAction {
  const command = COMMANDS.find((candidate) => isSameKeyword(candidate.name, name ?? ''));
  if (!command) {
    throw new UsageError(name === undefined ? 'COMMAND is missing' : `COMMAND "${name}" does not exist`);
  }
  if (commandArguments.length !== command.parameters.length) {
    const isSurplus = commandArguments.length > command.parameters.length;
    const cause = isSurplus
      ? `"${commandArguments.at(-1)}" is surplus. Put quotes around a value that contains spaces`
      : `${command.parameters[commandArguments.length]} is missing`;
    throw new UsageError(`Expected "${formatSynopsis(command)}", but ${cause}`);
  }
  return command.parseArguments(commandArguments);
}

function parseDestination(values: Arguments['values']): Destination {
  const { host, port, 'system-name': systemName } = values;
  const password = getValidValue('--password', parseRemotePassword(values.password ?? ''));
  if (systemName !== undefined) {
    if (host !== undefined || port !== undefined) {
      throw new UsageError('--system-name cannot be combined with --host or --port');
    }
    return {
      path: 'remote',
      systemName: getValidValue('--system-name', parseSystemName(systemName)),
      password,
    };
  }
  if (host === undefined) {
    throw new UsageError('--host or --system-name is required');
  }
  const address = getValidValue('--host', parseAddress(host));
  const portNumber = port === undefined ? address.port : getValidValue('--port', parsePort(port));
  if (address.port !== null && address.port !== portNumber) {
    throw new UsageError(`--host has port ${address.port}, but --port is ${portNumber}`);
  }
  return { path: 'local', host: address.host, port: portNumber, password };
}

function getValidValue<T>(option: string, result: ParseResult<T, keyof typeof INPUT_ERROR_TEXTS>): T {
  if (!result.isValid) {
    throw new UsageError(`${option} ${INPUT_ERROR_TEXTS[result.error]}`);
  }
  return result.value;
}
