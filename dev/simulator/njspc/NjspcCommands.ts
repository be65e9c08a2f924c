import { MINUTE_MS, MINUTES_PER_DAY } from '../../../shared/domain/time/timeUnits';
import type { Controller } from '../equipment/Controller';
import type { ControllerWrite } from '../equipment/ControllerWrite';
import {
  CIRCUIT_ID_OFFSET,
  findSimulatedBody,
  findSimulatedCircuit,
  type SimulatedBody,
} from '../equipment/Equipment';
import { createCircuit } from '../equipment/scenarios';
import { hasSharedPump, isBodyOn } from '../equipment/water';
import { getSuperChlorinationHours } from '../equipment/waterCare';
import type { WriteHandler } from '../equipment/WriteHandler';
import type { SimulatorContext } from '../SimulatorContext';
import { CHLORINATOR_ID, describeChlorinator } from './describeReadings';
import {
  BODY_IDS,
  describeBody,
  describeCircuit,
  describeDelays,
  describeLightGroup,
  formatTime,
} from './describeState';
import { LIGHT_THEMES, listHeatModes } from './enumerations';
import { NjspcError } from './NjspcError';

export type RequestBody = Record<string, unknown>;

/** The four attempts that njsPC makes before it gives up on a silent controller. */
const ACKNOWLEDGEMENT_TIMEOUT_MS = 4_200;
const FAHRENHEIT_LIMITS = { min: 40, max: 104 };
const MAX_BYTE_VALUE = 255;

/** The requests that wait for the controller's acknowledgement. */
export class NjspcCommands {
  /** The clock that njsPC reports minus the controller's. */
  reportedClockErrorMs = 0;
  /** The hours that the latest super-chlorination began with. */
  private superChlorHours = 8;
  private isBodyWriteInFlight = false;

  constructor(
    private readonly context: SimulatorContext,
    private readonly controller: Controller,
    private readonly writeHandler: WriteHandler,
  ) {}

  async setCircuitState({ id, state }: RequestBody): Promise<object> {
    if (typeof id !== 'number') {
      throw new NjspcError('InvalidEquipmentId', `circuit id ${String(id)} is not a number`);
    }
    const equipment = this.controller.getEquipment();
    const spa = findSimulatedBody(equipment, 'spa');
    const requested = { circuitId: id + CIRCUIT_ID_OFFSET, isOn: state === true };
    const isPoolOnRequest =
      requested.isOn && requested.circuitId === findSimulatedBody(equipment, 'pool')?.circuitId;
    // Defect: "pool on" while the spa is on becomes "spa off".
    const { circuitId, isOn } =
      isPoolOnRequest && spa && hasSharedPump(equipment) && isBodyOn(equipment, spa)
        ? { circuitId: spa.circuitId, isOn: false }
        : requested;
    await this.forwardWrite({ type: 'setCircuit', circuitId, isOn });
    const circuit = findSimulatedCircuit(equipment, circuitId) ?? createCircuit(circuitId, '');
    // The response shows the requested state, whatever the controller does next.
    return describeCircuit(equipment, { ...circuit, isOn });
  }

  async setSetpoint({ id, heatSetpoint }: RequestBody): Promise<object> {
    const body = this.getBody(id);
    const equipment = this.controller.getEquipment();
    const targetTemp = Number(heatSetpoint);
    // Defect: a refused Fahrenheit value is answered with 200, and a Celsius value is not checked.
    if (
      equipment.unit === 'F' &&
      !(targetTemp >= FAHRENHEIT_LIMITS.min && targetTemp <= FAHRENHEIT_LIMITS.max)
    ) {
      return describeBody(equipment, body);
    }
    if (!(targetTemp >= 0 && targetTemp <= MAX_BYTE_VALUE)) {
      throw new NjspcError('OutboundMessageError', `heatSetpoint ${targetTemp} does not fit in a byte`);
    }
    await this.forwardBodyWrite({ type: 'setTarget', body: body.kind, targetTemp });
    return describeBody(equipment, { ...body, targetTemp });
  }

  async setHeatMode({ id, mode }: RequestBody): Promise<object> {
    const body = this.getBody(id);
    const equipment = this.controller.getEquipment();
    const entry = listHeatModes(equipment).find(({ name, bodyValue }) => name === mode || bodyValue === mode);
    if (!entry) {
      throw new NjspcError('InvalidServiceParameter', `heat mode ${String(mode)} is unknown`);
    }
    await this.forwardBodyWrite({ type: 'setHeatMode', body: body.kind, heatMode: entry.heatMode });
    return describeBody(equipment, { ...body, heatMode: entry.heatMode });
  }

  async setTheme({ theme }: RequestBody): Promise<object> {
    const entry = LIGHT_THEMES.find(
      (candidate) => candidate.theme.name === theme || candidate.theme.val === theme,
    );
    if (!entry) {
      throw new NjspcError('InvalidServiceParameter', `theme ${String(theme)} is unknown`);
    }
    await this.forwardWrite({ type: 'lightCommand', command: entry.command });
    return describeLightGroup(this.controller.getEquipment());
  }

  async setChlorinator({
    id,
    poolSetpoint,
    spaSetpoint,
    superChlor,
    superChlorHours,
  }: RequestBody): Promise<object> {
    if (id !== CHLORINATOR_ID) {
      throw new NjspcError('InvalidEquipmentId', `chlorinator id ${String(id)} would add a chlorinator`);
    }
    const equipment = this.controller.getEquipment();
    // Defect: a request without hours restarts a running super-chlorination.
    this.superChlorHours = Number(superChlorHours ?? this.superChlorHours);
    await this.forwardWrite({
      type: 'setChlorinator',
      poolOutputPercent: Number(poolSetpoint ?? equipment.chlorinator.poolOutputPercent),
      spaOutputPercent: Number(spaSetpoint ?? equipment.chlorinator.spaOutputPercent),
      isSuper: Boolean(superChlor ?? getSuperChlorinationHours(equipment) > 0),
      hours: this.superChlorHours,
    });
    return describeChlorinator(equipment);
  }

  async cancelDelay(): Promise<object> {
    await this.forwardWrite({ type: 'cancelDelays' });
    return describeDelays(this.controller.getEquipment()).delay;
  }

  async setDateTime({ year, month, date, hour, min, dst }: RequestBody): Promise<object> {
    const { controller, context } = this;
    const fields = [year, month, date, hour, min];
    if (!fields.every((value) => typeof value === 'number' && value >= 0 && value <= MAX_BYTE_VALUE)) {
      throw new NjspcError(
        'OutboundMessageError',
        `date fields ${fields.join(', ')} do not all fit in a byte`,
      );
    }
    const time = {
      year: 2000 + Number(year),
      month: Number(month),
      day: Number(date),
      hour: Number(hour),
      minute: Number(min),
      second: 0,
    };
    const adjustsForDst = dst === undefined ? controller.adjustsForDst : Boolean(dst);
    const previous = controller.getClock();
    await this.forwardWrite({ type: 'setClock', time, adjustsForDst });
    // Defect: a day that the previous month lacks overflows, so 31 March set in February reads as 3 March.
    const previousMonthDayCount = new Date(Date.UTC(previous.year, previous.month, 0)).getUTCDate();
    this.reportedClockErrorMs =
      time.day > previousMonthDayCount ? -previousMonthDayCount * MINUTES_PER_DAY * MINUTE_MS : 0;
    const clockSource = context.faults.has('njspcServerClock') ? 'server' : 'manual';
    return {
      time: formatTime(controller.getWallClockMs() + this.reportedClockErrorMs),
      adjustDST: adjustsForDst,
      clockSource,
    };
  }

  private getBody(id: unknown): SimulatedBody {
    const body = this.controller.getEquipment().bodies.find(({ kind }) => BODY_IDS[kind] === id);
    if (!body) {
      throw new NjspcError('InvalidServiceParameter', `body id ${JSON.stringify(id)} is unknown`);
    }
    return body;
  }

  /** Resolves with the controller's acknowledgement. */
  async forwardWrite(write: ControllerWrite): Promise<void> {
    const { faults, timers, settings } = this.context;
    if (faults.has('njspcStaleData')) {
      this.writeHandler.logWrite(write, 'njspc');
      await timers.wait(ACKNOWLEDGEMENT_TIMEOUT_MS);
      throw new NjspcError('OutboundMessageError', `${write.type} was not acknowledged`);
    }
    this.writeHandler.receiveWrite(write, 'njspc');
    await timers.wait(settings.applyDelayMs);
  }

  /** Defect: a body write that overlaps another is answered with 200 and lost. */
  private async forwardBodyWrite(write: ControllerWrite): Promise<void> {
    if (this.isBodyWriteInFlight) {
      return this.writeHandler.logWrite(write, 'njspc');
    }
    this.isBodyWriteInFlight = true;
    try {
      await this.forwardWrite(write);
    } finally {
      this.isBodyWriteInFlight = false;
    }
  }
}
