import type { ControllerConnection } from '../../shared/controller/ControllerConnection';
import { assertConfirmed } from '../../shared/controller/writeResult';
import type { EquipmentReadings } from '../../shared/domain/equipment';
import { lightShowSchema } from '../../shared/domain/lightShow';
import type { CliCommand } from './CliCommand';
import { parseChoice } from './parseArgument';

export const EQUIPMENT_COMMANDS: CliCommand[] = [
  {
    name: 'get-equipment',
    parameters: [],
    description: 'Print the pump, chlorinator and chemistry readings and the active delays',
    parseArguments: () => (connection) => {
      // A synchronizing adapter reports zeros.
      connection.assertReady();
      return readEquipment(connection);
    },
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
    parseArguments: () => async (connection) => {
      assertConfirmed(await connection.sendOperation({ type: 'cancelDelays' }));
      return readEquipment(connection);
    },
  },
];

function readEquipment(connection: ControllerConnection): Promise<EquipmentReadings> {
  return connection.read((reader) => reader.readEquipment());
}
