import type { Command } from '../../domain/command';
import { bodyKindSchema, type BodyKind } from '../../domain/controllerState';
import { validateTarget } from '../../domain/target';
import { ControllerError } from '../ControllerError';
import { STANDARD_TARGET_LIMITS, toTemperature } from '../readingRange';
import { getHeatOption } from './heatMode';
import type { HttpSession } from './HttpSession';
import { anyResponseSchema, writtenSetpointSchema, type NjspcCircuit, type NjspcState } from './responses';
import { BODY_CIRCUIT_IDS, findNjspcBody, getUnit } from './snapshot';
import { awaitPreflight, type StateReader } from './StateReader';

type CommandOf<Type extends Command['type']> = Extract<Command, { type: Type }>;

export function writeCommand(session: HttpSession, reader: StateReader, command: Command): Promise<void> {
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
  if (circuitId === BODY_CIRCUIT_IDS.pool && isOn) {
    // While the spa is on, njsPC turns this request into "spa off". The last poll may predate the spa's start.
    const state = await awaitPreflight(reader.readLoadedState());
    if (findBodyCircuit(state, 'pool')?.isOn) {
      return;
    }
    const spaCircuit = findBodyCircuit(state, 'spa');
    if (spaCircuit && spaCircuit.isOn !== false) {
      const code = spaCircuit.isOn ? 'spaModeOn' : 'notReady';
      throw new ControllerError(
        code,
        `njsPC cannot switch the pool on while the spa's isOn is ${spaCircuit.isOn}`,
      );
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
  const violation = validateTarget(command, STANDARD_TARGET_LIMITS[unit], unit);
  if (violation) {
    throw new ControllerError(violation.code, violation.message);
  }
  const body = { id: getBodyId(state, command.body), heatSetpoint: command.targetTemp };
  assertResentValuesKnown(state, command);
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
  command: CommandOf<'setHeatMode'>,
): Promise<void> {
  // The last poll may predate a change of unit.
  const state = await awaitPreflight(reader.readLoadedState());
  const id = getBodyId(state, command.body);
  const mode = getHeatOption(reader.getHeatModes(id), command.heatMode).name;
  assertResentValuesKnown(state, command);
  await session.write('PUT', '/state/body/heatMode', { id, mode }, anyResponseSchema);
}

/**
 * With every heat command njsPC also writes its cached setpoint and mode of each body. After a change of unit the
 * setpoints are still in the old one, and it replaces a missing one with 100, so either could set a body to 100 °C.
 */
function assertResentValuesKnown(state: NjspcState, command: CommandOf<'setTarget' | 'setHeatMode'>): void {
  const unit = getUnit(state);
  const installedKinds = bodyKindSchema.options.filter(
    (kind) => findNjspcBody(state, kind) ?? findBodyCircuit(state, kind),
  );
  for (const kind of installedKinds) {
    const { setPoint, heatMode } = findNjspcBody(state, kind) ?? {};
    const replacedValue = kind === command.body ? command.type : null;
    const isSetpointSafe = replacedValue === 'setTarget' || toTemperature('target', setPoint, unit) !== null;
    const isModeSafe = replacedValue === 'setHeatMode' || heatMode !== undefined;
    if (!isSetpointSafe || !isModeSafe) {
      const values = `setPoint ${setPoint} °${unit} and heatMode ${heatMode}`;
      throw new ControllerError('notReady', `njsPC would also write its cached ${values} to body ${kind}`);
    }
  }
}

function findBodyCircuit(state: NjspcState, kind: BodyKind): NjspcCircuit | undefined {
  return state.circuits.find(({ id }) => id === BODY_CIRCUIT_IDS[kind]);
}

function getBodyId(state: NjspcState, kind: BodyKind): number {
  const body = findNjspcBody(state, kind);
  if (!body) {
    throw new ControllerError('unknownBody', `body ${kind} is not on this controller`);
  }
  return body.id;
}
