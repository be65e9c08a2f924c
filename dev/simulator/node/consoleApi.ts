import { z } from 'zod';
import type { Simulator } from '../createSimulator';
import { HEAT_MODE, HEAT_STATUS } from '../equipment/Equipment';
import { SCENARIOS, type Scenario } from '../equipment/scenarios';
import { listEggTimerCircuits } from '../equipment/scheduleRules';
import { getHeatStatus, isCirculating } from '../equipment/water';
import { FAULT_GROUPS, FAULTS, type Fault } from '../faults';

const SHOWN_WRITE_COUNT = 8;

export const consoleActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setScenario'), scenario: z.enum(Object.keys(SCENARIOS) as Scenario[]) }),
  z.object({ type: z.literal('setFault'), fault: z.enum(FAULTS), isActive: z.boolean() }),
  z.object({ type: z.literal('setCircuit'), circuitId: z.number(), isOn: z.boolean() }),
  z.object({ type: z.literal('changeWaterTemp'), body: z.enum(['pool', 'spa']), degrees: z.number() }),
  z.object({ type: z.enum(['dropConnections', 'silenceConnections', 'reboot']) }),
]);

export function runConsoleAction(simulator: Simulator, action: z.infer<typeof consoleActionSchema>): void {
  const { panel } = simulator;
  switch (action.type) {
    case 'setScenario':
      return simulator.setScenario(action.scenario);
    case 'setFault':
      return simulator.setFault(action.fault, action.isActive);
    case 'setCircuit':
      return panel.setCircuit(action.circuitId, action.isOn);
    case 'changeWaterTemp':
      return panel.setWaterTemp(action.body, panel.getBody(action.body).waterTemp + action.degrees);
    default:
      return simulator[action.type]();
  }
}

export function buildConsoleState(simulator: Simulator): object {
  const { settings, panel, context } = simulator;
  const equipment = panel.getEquipment();
  return {
    scenario: simulator.scenario,
    scenarios: Object.entries(SCENARIOS).map(([name, { description }]) => ({ name, description })),
    faultGroups: Object.entries(FAULT_GROUPS).map(([title, faults]) => ({
      title,
      faults: Object.entries(faults).map(([name, description]) => ({
        name,
        description,
        isActive: context.faults.has(name as Fault),
      })),
    })),
    login: {
      'ScreenLogic address': `${settings.localEndpoint.host}:${settings.localEndpoint.port}`,
      'njsPC address': `${settings.njspcEndpoint.host}:${settings.njspcEndpoint.port}`,
      'System name': simulator.systemName,
      'Remote password': settings.password,
    },
    modelName: equipment.modelName,
    unit: equipment.unit,
    airTemp: panel.getAirTemp(),
    clock: panel.getClock(),
    openSocketCount: simulator.network.openSocketCount,
    bodies: equipment.bodies.map((body) => ({
      kind: body.kind,
      waterTemp: Math.round(body.waterTemp),
      targetTemp: body.targetTemp,
      heatMode: Object.entries(HEAT_MODE).find(([, value]) => value === body.heatMode)?.[0] ?? body.heatMode,
      isCirculating: isCirculating(equipment, body),
      isHeating: getHeatStatus(equipment, body) !== HEAT_STATUS.idle,
    })),
    circuits: equipment.circuits.map(({ id, name, isOn, delay }) => ({
      id,
      name,
      isOn,
      isDelayed: delay !== null,
    })),
    schedules: equipment.schedules,
    usedSlotCount: equipment.schedules.length + listEggTimerCircuits(equipment).length,
    slotCount: equipment.slotCount,
    writes: simulator.log.writes.slice(-SHOWN_WRITE_COUNT).reverse(),
  };
}
