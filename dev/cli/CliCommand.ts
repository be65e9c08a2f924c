import type { ControllerConnection } from '../../shared/controller/ControllerConnection';

/** Runs on an open connection. The result is printed as JSON. */
export type CliAction = (connection: ControllerConnection) => Promise<unknown>;

export interface CliCommand {
  name: string;
  /** One name for each required argument, as the usage text shows it: ['ID', 'on|off']. */
  parameters: string[];
  description: string;
  /** Runs before connecting, with one argument for each parameter. Throws UsageError for an invalid argument. */
  parseArguments(commandArguments: string[]): CliAction;
}

/** A mistake on the command line. `message` names the parameter and its value. */
export class UsageError extends Error {
  override readonly name = 'UsageError';
  readonly code = 'invalidArgument';
}
