import { z } from 'zod';
import type { Controller } from '../equipment/Controller';
import {
  CIRCUIT_ID_OFFSET,
  CIRCUIT_INTERFACE,
  DEFAULT_EGG_TIMER_MINUTES,
  ENDLESS_EGG_TIMER_MINUTES,
  findSimulatedCircuit,
  type Equipment,
  type SimulatedCircuit,
} from '../equipment/Equipment';
import { listEggTimerCircuits } from '../equipment/scheduleRules';
import { getEquipmentType } from './describeState';
import type { NjspcCommands, RequestBody } from './NjspcCommands';
import { NjspcError } from './NjspcError';

const circuitFieldsSchema = z.object({
  id: z.int(),
  type: z.int().optional(),
  nameId: z.int().optional(),
  freeze: z.boolean().optional(),
  eggTimer: z.int(),
  dontStop: z.boolean().optional(),
});

/** The circuit configuration, which njsPC writes to the controller as a whole. */
export class NjspcCircuits {
  /** The circuits whose freeze protection a write has cleared while njsPC still shows it. */
  private readonly staleFreezeIds = new Set<number>();

  constructor(
    private readonly controller: Controller,
    private readonly commands: NjspcCommands,
  ) {}

  /** The circuits of `GET /config/all`. */
  describeConfig(equipment: Equipment): object {
    const describeAll = (equipmentType: string): object[] =>
      equipment.circuits
        .filter((circuit) => getEquipmentType(equipment, circuit) === equipmentType)
        .map((circuit) => this.describeCircuit(circuit));
    return { circuits: describeAll('circuit'), features: describeAll('feature') };
  }

  async putCircuit(body: RequestBody): Promise<object> {
    const equipment = this.controller.getEquipment();
    const { data: fields } = circuitFieldsSchema.safeParse(body);
    const circuit = fields && findSimulatedCircuit(equipment, fields.id + CIRCUIT_ID_OFFSET);
    if (!fields || !circuit) {
      throw new NjspcError('InvalidEquipmentId', `circuit ${JSON.stringify(body)} is invalid`);
    }
    const otherEggTimers = listEggTimerCircuits(equipment).filter(({ id }) => id !== circuit.id);
    const hasSlot = equipment.schedules.length + otherEggTimers.length < equipment.slotCount;
    const minutes = fields.dontStop ? ENDLESS_EGG_TIMER_MINUTES : fields.eggTimer;
    await this.commands.forwardWrite({
      type: 'setEggTimer',
      circuitId: circuit.id,
      // Defect: without a slot the request succeeds, and the egg timer stays at its default.
      minutes: hasSlot ? minutes : DEFAULT_EGG_TIMER_MINUTES,
    });
    // Defect: an omitted `freeze` is sent to the controller as false.
    if (fields.freeze === undefined && circuit.hasFreezeProtection) {
      this.staleFreezeIds.add(circuit.id);
    }
    circuit.hasFreezeProtection = fields.freeze ?? false;
    circuit.functionCode = fields.type ?? circuit.functionCode;
    if (fields.nameId !== undefined && fields.nameId !== getNameId(circuit)) {
      circuit.name = `Name ${fields.nameId}`;
    }
    return this.describeCircuit(circuit);
  }

  private describeCircuit(circuit: SimulatedCircuit): object {
    return {
      id: circuit.id - CIRCUIT_ID_OFFSET,
      name: circuit.name,
      nameId: getNameId(circuit),
      type: circuit.functionCode,
      freeze: circuit.hasFreezeProtection || this.staleFreezeIds.has(circuit.id),
      showInFeatures: circuit.interfaceCode !== CIRCUIT_INTERFACE.hidden,
      eggTimer: circuit.eggTimerMinutes,
      dontStop: circuit.eggTimerMinutes === ENDLESS_EGG_TIMER_MINUTES,
    };
  }
}

/** The equipment model has no table of names, so each circuit has a name id of its own. */
function getNameId(circuit: SimulatedCircuit): number {
  return 100 + circuit.id - CIRCUIT_ID_OFFSET;
}
