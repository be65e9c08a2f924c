import { NJSPC_PORT, SCREENLOGIC_PORT } from '../../shared/domain/input/address';
import type { CliCommand } from './CliCommand';
import { COMMANDS } from './commands';

const SYNOPSIS_WIDTH = 40;

const OPTIONS = [
  ['--host HOST', 'Address of a ScreenLogic adapter or of nodejs-poolController'],
  ['--port PORT', `Default: ${SCREENLOGIC_PORT}, then ${NJSPC_PORT}`],
  ['--system-name NAME', 'Connect remotely, in place of --host: "Pentair: 01-23-45"'],
  ['--password TEXT', 'The remote password of a ScreenLogic adapter'],
  ['--help', 'Print this text'],
];

export function formatSynopsis({ name, parameters }: CliCommand): string {
  return [name, ...parameters].join(' ');
}

export function formatUsage(): string {
  const formatRow = ([synopsis = '', description]: string[]): string =>
    `  ${synopsis.padEnd(SYNOPSIS_WIDTH)} ${description}`;
  return [
    'Usage: npm run -s controller -- COMMAND --host HOST [--port PORT] [--password TEXT]',
    '',
    'Commands:',
    ...COMMANDS.map((command) => formatRow([formatSynopsis(command), command.description])),
    '',
    'Options:',
    ...OPTIONS.map(formatRow),
    '',
  ].join('\n');
}
