import type { CliCommand } from './CliCommand';
import { CLOCK_COMMANDS } from './clockCommands';
import { EQUIPMENT_COMMANDS } from './equipmentCommands';
import { HISTORY_COMMANDS } from './historyCommands';
import { SCHEDULE_COMMANDS } from './scheduleCommands';
import { STATE_COMMANDS } from './stateCommands';

export const COMMANDS: CliCommand[] = [
  ...STATE_COMMANDS,
  ...SCHEDULE_COMMANDS,
  ...CLOCK_COMMANDS,
  ...EQUIPMENT_COMMANDS,
  ...HISTORY_COMMANDS,
];
