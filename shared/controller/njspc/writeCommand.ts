import type { Command } from '../../domain/command';
import type { BodyKind } from '../../domain/controllerState';
import { validateTarget } from '../../domain/target';
import type { TemperatureUnit } from '../../domain/temperature';
import { ControllerError } from '../ControllerError';
import { MAX_PLAUSIBLE_CELSIUS } from '../readingRange';
import { getHeatOption } from './heatMode';
import type { HttpSession } from './HttpSession';
import { anyResponseSchema, writtenSetpointSchema, type NjspcBody, type NjspcState } from './responses';
import { findNjspcBody, getUnit, TARGET_LIMITS } from './snapshot';
import { awaitPreflight, type StateReader } from './StateReader';

const SPA_CIRCUIT_ID = 1;
const POOL_CIRCUIT_ID = 6;

type CommandOf<Type extends Command['type']> = Extract<Command, { type: Type }>;

export async function writeCommand(
  session: HttpSession,
  reader: StateReader,
  command: Command,
): Promise<void> {
  switch (command.type) {
    case 'setCircuit':
      return writeCircuit(session, reader, command);
    case 'setTarget':
      return writeTarget(session, reader.getLatestState(), command);
    case 'setHeatMode':
      return writeHeatMode(session, reader, command);
  }
}

async function writeCircuit(
  session: HttpSession,
  reader: StateReader,
  { circuitId, isOn }: CommandOf<'setCircuit'>,
): Promise<void> {
  const { circuits, features } = reader.getLatestState();
  // njsPC forwards an unknown id to the controller and answers 200.
  if (![...circuits, ...features].some(({ id }) => id === circuitId)) {
    throw new ControllerError('unknownCircuit', `circuitId ${circuitId} is not on this controller`);
  }
  if (circuitId === POOL_CIRCUIT_ID && isOn) {
    // While the spa is on, njsPC turns this request into "spa off". The last poll may predate the spa's start.
    const state = await awaitPreflight(reader.readLoadedState());
    if (isCircuitOn(state, POOL_CIRCUIT_ID)) {
      return;
    }
    if (state.temps.bodies.length > 1 && isCircuitOn(state, SPA_CIRCUIT_ID)) {
      throw new ControllerError('spaModeOn', 'njsPC cannot switch the pool on while the spa is on');
    }
  }
  await session.write('PUT', '/state/circuit/setState', { id: circuitId, state: isOn }, anyResponseSchema);
}

/** njsPC checks no °C value, and answers 200 with the old setpoint when it refuses a °F value. */
async function writeTarget(
  session: HttpSession,
  state: NjspcState,
  command: CommandOf<'setTarget'>,
): Promise<void> {
  const unit = getUnit(state);
  const violation = validateTarget(command, TARGET_LIMITS[unit], unit);
  if (violation) {
    throw new ControllerError(violation.code, violation.message);
  }
  const body = { id: getBodyId(state, command.body), heatSetpoint: command.targetTemp };
  assertPlausibleSetpoints(
    state.temps.bodies.filter(({ id }) => id !== body.id),
    unit,
  );
  const { setPoint } = await session.write('PUT', '/state/body/setPoint', body, writtenSetpointSchema);
  if (setPoint !== command.targetTemp) {
    throw new ControllerError(
      'requestRefused',
      `njsPC kept setPoint ${setPoint} for targetTemp ${command.targetTemp}`,
    );
  }
}

async function writeHeatMode(
  session: HttpSession,
  reader: StateReader,
  { body, heatMode }: CommandOf<'setHeatMode'>,
): Promise<void> {
  // The last poll may predate a change of unit.
  const state = await awaitPreflight(reader.readLoadedState());
  const id = getBodyId(state, body);
  const mode = getHeatOption(reader.getHeatModes(id), heatMode).name;
  assertPlausibleSetpoints(state.temps.bodies, getUnit(state));
  await session.write('PUT', '/state/body/heatMode', { id, mode }, anyResponseSchema);
}

/**
 * Every heat command also writes njsPC's cached setpoints of `resentBodies`. After a change of unit they are still in
 * the old one, and njsPC replaces a setpoint of 0 with 100, so either could set a body to 100 °C.
 */
function assertPlausibleSetpoints(resentBodies: NjspcBody[], unit: TemperatureUnit): void {
  const maxSetpoint = unit === 'C' ? MAX_PLAUSIBLE_CELSIUS : Infinity;
  const body = resentBodies.find(
    ({ setPoint }) => setPoint < TARGET_LIMITS[unit].minTarget || setPoint > maxSetpoint,
  );
  if (body) {
    throw new ControllerError(
      'notReady',
      `njsPC would also write its cached setPoint ${body.setPoint} °${unit} to body ${body.type}`,
    );
  }
}

function isCircuitOn(state: NjspcState, circuitId: number): boolean {
  return state.circuits.some(({ id, isOn }) => id === circuitId && isOn);
}

function getBodyId(state: NjspcState, kind: BodyKind): number {
  const body = findNjspcBody(state, kind);
  if (!body) {
    throw new ControllerError('unknownBody', `body ${kind} is not on this controller`);
  }
  return body.id;
}
