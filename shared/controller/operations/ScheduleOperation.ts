import type { Schedule, ScheduleList } from '../../domain/schedules/schedule';
import { hasDefinition } from '../../domain/schedules/scheduleComparison';
import {
  listScheduleViolations,
  type ScheduleRequest,
  type ScheduleViolation,
} from '../../domain/schedules/scheduleValidation';
import type { ControllerConnection } from '../ControllerConnection';
import { ControllerError, type ControllerErrorCode } from '../ControllerError';
import { VerifiedOperation } from './VerifiedOperation';

const ERROR_CODES_BY_CAUSE: Record<ScheduleViolation['cause'], ControllerErrorCode> = {
  unknownCircuit: 'unknownCircuit',
  noDays: 'invalidSchedule',
  invalidTime: 'invalidSchedule',
  equalTimes: 'invalidSchedule',
  heatWithoutBody: 'invalidSchedule',
  unsupportedHeatMode: 'unsupportedHeatMode',
  targetOutOfRange: 'targetOutOfRange',
  unitMismatch: 'unitMismatch',
};

/** A VerifiedOperation on the schedule list. */
export class ScheduleOperation extends VerifiedOperation {
  constructor(
    connection: ControllerConnection,
    private readonly onList: (list: ScheduleList) => void,
  ) {
    super(connection);
  }

  async listSchedules(): Promise<ScheduleList> {
    const list = await this.read((reader) => reader.listSchedules());
    this.onList(list);
    return list;
  }

  /** Reads the configuration again first, because a status omits the controller's unit and limits. */
  async assertValid(request: ScheduleRequest): Promise<void> {
    await this.connection.reloadSnapshot();
    const [violation] = listScheduleViolations(request, this.connection.getReadyState());
    if (violation) {
      throw new ControllerError(ERROR_CODES_BY_CAUSE[violation.cause], violation.message);
    }
  }
}

export function assertEditable({ controllerScheduleId, kind, readOnly }: Schedule): void {
  if (readOnly) {
    throw new ControllerError(
      'scheduleReadOnly',
      `scheduleId ${controllerScheduleId} (${kind}) is read-only`,
    );
  }
}

/** Throws unless `currentRecord` is the record that the user saw as `shownRecord`. */
export function assertUnchanged(shownRecord: Schedule, currentRecord: Schedule | undefined): void {
  const scheduleId = shownRecord.controllerScheduleId;
  if (!currentRecord) {
    throw new ControllerError('scheduleNotFound', `scheduleId ${scheduleId} is not on this controller`);
  }
  assertEditable(currentRecord);
  if (!hasDefinition(currentRecord, shownRecord)) {
    throw new ControllerError('scheduleChanged', `scheduleId ${scheduleId} changed after it was read`);
  }
}
