import type { Command } from '../../domain/command';
import type { BodyKind } from '../../domain/controllerState';
import { validateTarget } from '../../domain/target';
import { ControllerError } from '../ControllerError';
import { getHeatOption } from './heatMode';
import type { HttpSession } from './HttpSession';
import { anyResponseSchema, writtenSetpointSchema, type NjspcState } from './responses';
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
    case 'setHeatMode': {
      const id = getBodyId(reader.getLatestState(), command.body);
      const mode = getHeatOption(reader.getHeatModes(id), command.heatMode).name;
      await session.write('PUT', '/state/body/heatMode', { id, mode }, anyResponseSchema);
    }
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
  const { setPoint } = await session.write('PUT', '/state/body/setPoint', body, writtenSetpointSchema);
  if (setPoint !== command.targetTemp) {
    throw new ControllerError(
      'requestRefused',
      `njsPC kept setPoint ${setPoint} for targetTemp ${command.targetTemp}`,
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
