import { findBody, findCircuit } from '@shared/domain/controllerState';
import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import type { SimulatedCircuit } from '../../../../dev/simulator/equipment/Equipment';
import { openSimulatedClient, reloadState } from '../driverHarness';

async function readStateWith(circuitId: number, values: Partial<SimulatedCircuit>) {
  const { simulator, client } = await openSimulatedClient('screenlogic');
  simulator.panel.updateCircuit(circuitId, values);
  return reloadState(client);
}

async function readCircuit(values: Partial<SimulatedCircuit>) {
  return findCircuit(await readStateWith(CIRCUIT.aux3, values), CIRCUIT.aux3);
}

it.each([
  ['Lumière', 'utf8', 'Lumière'],
  ['Baño', 'utf8', 'Baño'],
  ['\ufeffBaño', 'utf16', 'Baño'],
  ['BUBBLERS   ', 'utf8', 'BUBBLERS'],
  ['Slide\0\0', 'utf8', 'Slide'],
] as const)('decodes the name %j in %s', async (name, nameEncoding, controllerName) => {
  expect(await readCircuit({ name, nameEncoding })).toMatchObject({ controllerName });
});

it.each([
  ['Pool High', 0, 'generic'],
  ['Yard Light', 0, 'light'],
  ['Spa Jets', 0, 'jets'],
  ['Deck Jets', 0, 'generic'],
  ['Air Blower', 0, 'generic'],
  ['Jets', 13, 'other'],
  ['Fiber Optic', 11, 'light'],
])('classifies "%s" with function code %i as %s', async (name, functionCode, circuitFunction) => {
  expect(await readCircuit({ name, functionCode })).toMatchObject({ function: circuitFunction });
});

it.each([{ functionCode: 19 }, { interfaceCode: 6 }, { name: '[NOT USED]' }])(
  'omits a circuit with %j',
  async (values) => {
    expect(await readCircuit(values)).toBeUndefined();
  },
);

it('lists a circuit with interface 5 as hidden', async () => {
  expect(await readCircuit({ interfaceCode: 5 })).toMatchObject({ isHidden: true });
});

it('identifies the pool circuit by its function, not its name', async () => {
  const state = await readStateWith(CIRCUIT.pool, { name: 'Pool Low' });

  expect(findBody(state, 'pool')).toMatchObject({ circuitId: CIRCUIT.pool, isCirculating: true });
});

it('prefers circuit 505 among several pool circuits', async () => {
  const state = await readStateWith(CIRCUIT.aux3, { functionCode: 2 });

  expect(findBody(state, 'pool')?.circuitId).toBe(CIRCUIT.pool);
});

it('keeps circuits with the same name apart', async () => {
  const state = await readStateWith(CIRCUIT.aux3, { name: 'Fountain', isOn: true });

  expect(state.circuits.filter(({ controllerName }) => controllerName === 'Fountain')).toMatchObject([
    { controllerId: CIRCUIT.aux3, isOn: true },
    { controllerId: CIRCUIT.fountain, isOn: false },
  ]);
});
