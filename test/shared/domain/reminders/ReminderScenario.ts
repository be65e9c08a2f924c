import { DEFAULT_CIRCUIT_SETTINGS } from '@shared/domain/circuits/circuitSettings';
import { DEFAULT_REMINDERS, setReminderDelay, setReminderEnabled } from '@shared/domain/reminders/reminder';
import { applyCommand, applyObservation } from '@shared/domain/reminders/reminderArming';
import { listExpectedNotifications } from '@shared/domain/reminders/reminderNotifications';
import { expandSchedules } from '@shared/domain/reminders/reminderRuns';
import { listReminderStatuses } from '@shared/domain/reminders/reminderStatus';
import { createExactOffset } from '@shared/domain/time/clockOffset';
import { buildBody, buildState, updateCircuit } from '../stateExamples';

const FRIDAY = '2027-06-11';

const toMinuteOfDay = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Applies the reminder rules to one controller. Times are UTC, and start on Friday 11 June 2027 at 12:00. */
export class ReminderScenario {
  now = Date.parse(`${FRIDAY}T12:00Z`);
  state = buildState();
  settings = DEFAULT_CIRCUIT_SETTINGS;
  reminders = DEFAULT_REMINDERS;
  offset = createExactOffset('UTC');
  schedules = [];
  pendingCommands = [];
  starts = {};
  /** The time since the previous status. */
  gapMs = 5_000;

  constructor(delaysByKind = {}) {
    for (const [kind, delayMinutes] of Object.entries(delaysByKind)) {
      this.setDelay(kind, delayMinutes);
      this.setEnabled(kind, true);
    }
  }

  setTime(time, date = FRIDAY) {
    this.now = Date.parse(`${date}T${time}Z`);
  }

  setEnabled(kind, enabled) {
    this.updateReminder(kind, setReminderEnabled(this.reminders[kind], enabled, this.now));
  }

  setDelay(kind, delayMinutes) {
    this.updateReminder(kind, setReminderDelay(this.reminders[kind], delayMinutes, this.now));
  }

  setSpaHeatMode(heatMode) {
    this.state = { ...this.state, bodies: [buildBody('pool'), buildBody('spa', { heatMode })] };
  }

  addSchedule(circuitId, start, end, changes = {}) {
    const minutes = { startMinute: toMinuteOfDay(start), endMinute: toMinuteOfDay(end) };
    this.schedules.push({
      kind: 'recurring',
      circuitId,
      days: ['Fri'],
      heatMode: null,
      ...minutes,
      ...changes,
    });
  }

  /** Makes `command` pending and applies it as the app does before its write. */
  sendCommand(command) {
    this.pendingCommands.push({ command, stage: 'queued' });
    this.applyRule((reminder, observation) => applyCommand(reminder, command, observation));
  }

  observe() {
    this.applyRule(applyObservation);
  }

  observeCircuit(time, circuitId, isOn) {
    this.setTime(time);
    this.state = updateCircuit(this.state, circuitId, { isOn });
    this.observe();
  }

  listNotifications() {
    const statuses = listReminderStatuses(this.state, this.settings, this.starts);
    return listExpectedNotifications(this.reminders, statuses, this.listRuns(), this.now);
  }

  /** Returns the "HH:MM" of each expected notification on `date`, in ascending order. */
  listFireTimes(date = FRIDAY) {
    return this.listNotifications()
      .map(({ fireAt }) => new Date(fireAt).toISOString())
      .filter((timestamp) => timestamp.startsWith(date))
      .map((timestamp) => timestamp.slice(11, 16))
      .sort();
  }

  private listRuns() {
    return expandSchedules(this.schedules, this.offset, this.now);
  }

  private applyRule(rule) {
    const { state, settings, starts, pendingCommands, now, gapMs } = this;
    for (const [kind, reminder] of Object.entries(this.reminders)) {
      const status = listReminderStatuses(state, settings, starts).find(
        (candidate) => candidate.kind === kind,
      );
      const observation = { status, pendingCommands, runs: this.listRuns(), now, gapMs };
      this.updateReminder(kind, rule(reminder, observation));
    }
  }

  private updateReminder(kind, reminder) {
    this.reminders = { ...this.reminders, [kind]: reminder };
  }
}
