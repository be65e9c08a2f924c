import { act } from '@testing-library/react-native';
import { CIRCUIT, HEAT_MODE } from '../../dev/simulator/createSimulator';
import { buildRequest, LIGHT_RECORD } from '../client/services/schedules/scheduleScenario';
import { PLAN_DRAFT, PLAN_RECORD } from '../client/services/spa/planScenario';
import { advanceTimers } from '../support/renderApp';

/** Returns everything that a write can change, by the keys that `changes` uses. */
export function readControllerValues({ panel }) {
  const { circuits, bodies, schedules, chlorinator, pumpPresets } = panel.getEquipment();
  return Object.fromEntries([
    ...circuits.map(({ id, isOn }) => [`isOn ${id}`, isOn]),
    ...circuits.map(({ id, eggTimerMinutes }) => [`eggTimer ${id}`, eggTimerMinutes]),
    ...bodies.map(({ kind, targetTemp }) => [`target ${kind}`, targetTemp]),
    ...bodies.map(({ kind, heatMode }) => [`heatMode ${kind}`, heatMode]),
    ['output pool', chlorinator.poolOutputPercent],
    ['output spa', chlorinator.spaOutputPercent],
    ['isSuperChlorinating', chlorinator.superChlorinationEndsAtMs > Date.now()],
    ...pumpPresets[0].map(({ value }, presetIndex) => [`preset ${presetIndex}`, value]),
    ['schedules', schedules.map(({ circuitId, startMinute }) => `${circuitId} at ${startMinute}`).join()],
  ]);
}

const turnHeatOff = (panel) => panel.updateBody('spa', { heatMode: HEAT_MODE.off });

async function startSpaWithJets({ services, simulator }) {
  turnHeatOff(simulator.panel);
  simulator.panel.setCircuit(CIRCUIT.jets, true);
  simulator.panel.setCircuit(CIRCUIT.poolLight, true);
  await advanceTimers(6_000);
  await act(async () => void services.spaSequence.warmSpa());
}

const SPA_END_CHANGES = [
  { key: `isOn ${CIRCUIT.spa}`, value: false, report: /Spa Mode/ },
  { key: 'heatMode spa', value: HEAT_MODE.off, report: /Spa heat/ },
  { key: `isOn ${CIRCUIT.jets}`, value: false, report: /Spa jets/ },
];

/**
 * Every action of several writes, and each write that no status confirms.
 * - `arrange(app)` runs on the connected app, and `start(services, idOffset)` is the tap.
 * - `changes` lists what the owner asks for, in the order of the writes. `report` matches the text that names a
 *   change that did not happen.
 * - `writeCounts` gives the number of writes by adapter name, where it is not that of `changes`. 0 skips the adapter.
 * - `needsEarlierChanges` means that no change may happen without those before it.
 */
export const ACTIONS = [
  {
    name: 'Warm the spa',
    arrange: ({ simulator }) => turnHeatOff(simulator.panel),
    start: ({ spaSequence }) => spaSequence.warmSpa({ eggTimer: 240, targetTemp: 100 }),
    needsEarlierChanges: true,
    changes: [
      { key: `eggTimer ${CIRCUIT.spa}`, value: 240, report: /auto-off/ },
      { key: 'target spa', value: 100, report: /Spa target/ },
      { key: 'heatMode spa', value: HEAT_MODE.heater, report: /Spa heat/ },
      { key: `isOn ${CIRCUIT.spa}`, value: true, report: /Spa Mode(?! auto-off)/ },
    ],
  },
  {
    name: 'Done with the spa',
    arrange: startSpaWithJets,
    start: ({ spaSequence }) => spaSequence.finishSpa(),
    changes: SPA_END_CHANGES,
  },
  {
    name: 'Turn off',
    arrange: startSpaWithJets,
    start: ({ spaSequence }, idOffset) =>
      spaSequence.switchOffCircuits(
        [CIRCUIT.jets, CIRCUIT.poolLight, CIRCUIT.spa].map((id) => id + idOffset),
      ),
    changes: [...SPA_END_CHANGES, { key: `isOn ${CIRCUIT.poolLight}`, value: false, report: /Pool lights/ }],
  },
  {
    name: 'A switch of two circuits',
    start: ({ commands }, idOffset) =>
      commands.switchControl(
        { circuitIds: [CIRCUIT.poolLight + idOffset, CIRCUIT.spaLight + idOffset] },
        true,
      ),
    changes: [
      { key: `isOn ${CIRCUIT.poolLight}`, value: true, report: /Pool lights/ },
      { key: `isOn ${CIRCUIT.spaLight}`, value: true, report: /Spa Light/ },
    ],
  },
  {
    name: 'A spa plan',
    start: ({ spaPlan }) => spaPlan.createPlan(PLAN_DRAFT),
    writeCounts: { ScreenLogic: 3, njsPC: 0 },
    needsEarlierChanges: true,
    changes: [
      { key: `eggTimer ${CIRCUIT.spa}`, value: PLAN_DRAFT.eggTimer, report: /auto-off/ },
      { key: 'schedules', value: `${CIRCUIT.spa} at ${PLAN_RECORD.startMinute}`, report: /Spa plan not on/ },
    ],
  },
  {
    name: 'A new schedule',
    start: ({ schedules }, idOffset) =>
      schedules
        .createSchedule(buildRequest({ circuitId: CIRCUIT.poolLight + idOffset }), 'draft')
        .catch(() => undefined),
    writeCounts: { ScreenLogic: 2 },
    changes: [
      {
        key: 'schedules',
        value: `${CIRCUIT.poolLight} at ${LIGHT_RECORD.startMinute}`,
        report: /save the schedule|these settings/,
      },
    ],
  },
  {
    name: 'A chlorinator output',
    start: ({ equipment }) => equipment.changeChlorinator({ poolOutputPercent: 65 }),
    changes: [{ key: 'output pool', value: 65, report: /chlorinator/i }],
  },
  {
    name: 'Super-chlorination',
    start: ({ equipment }) => equipment.changeChlorinator({ superChlorinationHours: 8 }),
    changes: [{ key: 'isSuperChlorinating', value: true, report: /chlorinator/i }],
  },
  {
    name: 'A pump speed',
    start: ({ equipment }) =>
      equipment.setPumpSpeed({
        pumpNumber: 1,
        preset: { presetIndex: 0, circuitId: CIRCUIT.pool, value: 2350, unit: 'rpm' },
        value: 2000,
      }),
    writeCounts: { njsPC: 0 },
    changes: [{ key: 'preset 0', value: 2000, report: /pump speed for Pool circulation/i }],
  },
];
