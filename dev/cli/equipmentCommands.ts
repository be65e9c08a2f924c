import type { ControllerConnection } from '../../shared/controller/ControllerConnection';
import { ControllerError } from '../../shared/controller/ControllerError';
import { getPump } from '../../shared/controller/operations/setPumpSpeed';
import { assertConfirmed } from '../../shared/controller/writeResult';
import { bodyKindSchema } from '../../shared/domain/controllerState';
import { MAX_SUPER_CHLORINATION_HOURS } from '../../shared/domain/equipment/chlorinator';
import type { EquipmentReadings } from '../../shared/domain/equipment/equipmentReadings';
import { findCircuitPreset } from '../../shared/domain/equipment/pump';
import { lightShowSchema } from '../../shared/domain/lightShow';
import type { OperationRequest } from '../../shared/domain/writes/operationRequest';
import { UsageError, type CliCommand } from './CliCommand';
import { isSameKeyword, parseChoice, parseInteger, parseQuantity } from './parseArgument';

export const EQUIPMENT_COMMANDS: CliCommand[] = [
  {
    name: 'get-equipment',
    parameters: [],
    description: 'Print the pump, chlorinator and chemistry readings, the alarms and the active delays',
    parseArguments: () => readEquipment,
  },
  {
    name: 'set-light-show',
    parameters: ['SHOW'],
    description: `Set all colour lights: ${lightShowSchema.options.join(', ')}`,
    parseArguments: ([showText]) => {
      const lightShow = parseChoice('SHOW', lightShowSchema.options, showText);
      return async (connection) => {
        assertConfirmed(await connection.sendOperation({ type: 'startLightShow', lightShow }));
        return { lightShow };
      };
    },
  },
  {
    name: 'cancel-delays',
    parameters: [],
    description: 'Cancel the valve, cool-down and cleaner delays',
    parseArguments: () => (connection) => writeEquipment(connection, { type: 'cancelDelays' }),
  },
  {
    name: 'set-chlorinator',
    parameters: ['pool|spa', 'PERCENT'],
    description: "Set the chlorinator's output for one body",
    parseArguments: ([bodyText, percentText]) => {
      const body = parseChoice('The body', bodyKindSchema.options, bodyText);
      const { value } = parseQuantity('PERCENT', percentText, ['%', 'percent']);
      const change = { [`${body}OutputPercent` as const]: value };
      return (connection) => writeEquipment(connection, { type: 'setChlorinator', change });
    },
  },
  {
    name: 'set-super-chlorination',
    parameters: ['HOURS|off'],
    description: `Super-chlorinate for 1 to ${MAX_SUPER_CHLORINATION_HOURS} hours, or stop`,
    parseArguments: ([hoursText = '']) => {
      const change = { superChlorinationHours: isSameKeyword('off', hoursText) ? 0 : parseHours(hoursText) };
      return (connection) => writeEquipment(connection, { type: 'setChlorinator', change });
    },
  },
  {
    name: 'set-pump-speed',
    parameters: ['PUMP_NUMBER', 'CIRCUIT_ID', 'VALUE'],
    description: "Set a circuit's preset, in the preset's own unit (rpm or gpm)",
    parseArguments: ([pumpText, circuitText, valueText]) => {
      const pumpNumber = parseInteger('PUMP_NUMBER', pumpText);
      const circuitId = parseInteger('CIRCUIT_ID', circuitText);
      const { value, unit } = parseQuantity('VALUE', valueText, ['rpm', 'gpm']);
      return async (connection) => {
        const pump = getPump((await readEquipment(connection)).pumps, pumpNumber);
        const preset = findCircuitPreset(pump, { circuitId });
        if (!preset) {
          const message = `pumpNumber ${pumpNumber} has no editable preset for circuitId ${circuitId}`;
          throw new ControllerError('unknownCircuit', message);
        }
        if (unit !== null && unit !== preset.unit) {
          throw new ControllerError('unitMismatch', `The preset is in ${preset.unit}, not ${unit}`);
        }
        return writeEquipment(connection, { type: 'setPumpSpeed', change: { pumpNumber, preset, value } });
      };
    },
  },
];

function parseHours(text: string): number {
  const { value } = parseQuantity('HOURS', text, ['h', 'hr', 'hrs', 'hour', 'hours']);
  if (value === 0) {
    throw new UsageError(`HOURS must be 1 to ${MAX_SUPER_CHLORINATION_HOURS}, or off`);
  }
  return value;
}

async function writeEquipment(
  connection: ControllerConnection,
  request: OperationRequest,
): Promise<EquipmentReadings> {
  assertConfirmed(await connection.sendOperation(request));
  return readEquipment(connection);
}

async function readEquipment(connection: ControllerConnection): Promise<EquipmentReadings> {
  // A synchronizing adapter reports zeros.
  connection.assertReady();
  return connection.read((reader) => reader.readEquipment());
}
