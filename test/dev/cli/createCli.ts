import axios from 'axios';
import { runCli } from '../../../dev/cli/runCli';
import { createSimulator, type SimulatorOptions } from '../../../dev/simulator/createSimulator';
import { runUntilSettled } from '../../shared/controller/driverHarness';

export function createCli(simulatorOptions?: SimulatorOptions) {
  const simulator = createSimulator(simulatorOptions);
  const http = axios.create({ adapter: simulator.httpAdapter });
  const network = { connectTcp: simulator.connectTcp, http, dispatcher: simulator.settings.dispatcher };
  const runCommand = (commandLine: string) => runUntilSettled(runCli(commandLine.split(' '), network));
  const readOutput = async (commandLine: string) => JSON.parse((await runCommand(commandLine)).stdout);
  return { simulator, runCommand, readOutput };
}
