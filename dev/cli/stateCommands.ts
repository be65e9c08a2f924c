import type { ControllerConnection } from '../../shared/controller/ControllerConnection';
import { assertConfirmed } from '../../shared/controller/writeResult';
import type { Command } from '../../shared/domain/command';
import { bodyKindSchema, heatModeSchema, type ControllerSnapshot } from '../../shared/domain/controllerState';
import type { CliCommand } from './CliCommand';
import { parseChoice, parseInteger, parseTemperature } from './parseArgument';
import { parseEggTimer } from './scheduleArguments';

export const STATE_COMMANDS: CliCommand[] = [
  {
    name: 'get-state',
    parameters: [],
    description: 'Print the bodies and circuits',
    parseArguments: () => async (connection) => connection.getSnapshot(),
  },
  {
    name: 'set-circuit',
    parameters: ['ID', 'on|off'],
    description: 'Switch a circuit',
    parseArguments: ([idText, stateText]) => {
      const circuitId = parseInteger('ID', idText);
      const isOn = parseChoice('The circuit state', ['on', 'off'], stateText) === 'on';
      return (connection) => sendConfirmedCommand(connection, { type: 'setCircuit', circuitId, isOn });
    },
  },
  {
    name: 'set-target',
    parameters: ['pool|spa', 'TEMPERATURE'],
    description: "Set a target, in the controller's unit",
    parseArguments: ([bodyText, temperatureText]) => {
      const body = parseChoice('The body', bodyKindSchema.options, bodyText);
      const { targetTemp, unit: typedUnit } = parseTemperature(temperatureText);
      return (connection) => {
        const unit = typedUnit ?? connection.getReadyState().controllerUnits;
        return sendConfirmedCommand(connection, { type: 'setTarget', body, targetTemp, unit });
      };
    },
  },
  {
    name: 'set-heat-mode',
    parameters: ['pool|spa', 'MODE'],
    description: `Set a heat mode: ${heatModeSchema.options.join(', ')}`,
    parseArguments: ([bodyText, modeText]) => {
      const body = parseChoice('The body', bodyKindSchema.options, bodyText);
      const heatMode = parseChoice('MODE', heatModeSchema.options, modeText);
      return (connection) => sendConfirmedCommand(connection, { type: 'setHeatMode', body, heatMode });
    },
  },
  {
    name: 'set-egg-timer',
    parameters: ['CIRCUIT_ID', 'MINUTES|never'],
    description: 'Set when a circuit turns itself off; 720 frees its slot',
    parseArguments: ([idText, durationText]) => {
      const circuitId = parseInteger('CIRCUIT_ID', idText);
      const eggTimer = parseEggTimer(durationText);
      return async (connection) => {
        assertConfirmed(await connection.sendOperation({ type: 'setEggTimer', circuitId, eggTimer }));
        return connection.getSnapshot();
      };
    },
  },
];

async function sendConfirmedCommand(
  connection: ControllerConnection,
  command: Command,
): Promise<ControllerSnapshot | null> {
  assertConfirmed(await connection.sendCommand(command));
  return connection.getSnapshot();
}
