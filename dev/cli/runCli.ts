import { ControllerError } from '../../shared/controller/ControllerError';
import { UsageError } from './CliCommand';
import { createConnection, type Network } from './createConnection';
import { parseCommandLine, type Invocation } from './parseCommandLine';
import { formatUsage } from './usage';

export interface CliResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

/** Runs one command. Standard error starts with the error code. */
export async function runCli(commandLine: string[], network: Network): Promise<CliResult> {
  try {
    const invocation = parseCommandLine(commandLine);
    const stdout = invocation
      ? `${JSON.stringify(await runAction(invocation, network), null, 2)}\n`
      : formatUsage();
    return { exitCode: 0, stdout, stderr: '' };
  } catch (error) {
    if (!(error instanceof ControllerError || error instanceof UsageError)) {
      throw error;
    }
    const usage = error instanceof UsageError ? `\n${formatUsage()}` : '';
    return { exitCode: 1, stdout: '', stderr: `${error.code}: ${error.message}\n${usage}` };
  }
}

function runAction({ action, destination }: Invocation, network: Network): Promise<unknown> {
  const connection = createConnection(destination, network);
  return connection.keepOpenDuring(async () => {
    const status = await connection.waitForAttempt();
    if (status.phase === 'offline') {
      throw status.error;
    }
    return action(connection);
  });
}
