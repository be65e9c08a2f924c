import type { CliCommand } from './CliCommand';
import { EQUIPMENT_COMMANDS } from './equipmentCommands';
import { STATE_COMMANDS } from './stateCommands';

export const COMMANDS: CliCommand[] = [...STATE_COMMANDS, ...EQUIPMENT_COMMANDS];
