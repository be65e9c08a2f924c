import type { ClockService } from '@/services/clock/ClockService';
import type { CommandService } from '@/services/CommandService';
import type { ScheduleService } from '@/services/schedules/ScheduleService';
import type { CommandOrigin, ServiceContext } from '@/services/ServiceContext';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import { SerialQueue } from '@shared/async/SerialQueue';
import type { ControllerConnection } from '@shared/controller/ControllerConnection';
import {
  ControllerError,
  toControllerError,
  type ControllerErrorCode,
} from '@shared/controller/ControllerError';
import { assertConfirmed, toWriteResult, type WriteResult } from '@shared/controller/writeResult';
import { getListedEggTimer } from '@shared/domain/circuits/eggTimer';
import type { Command } from '@shared/domain/command';
import type { ControllerState } from '@shared/domain/controllerState';
import type { ScheduleList } from '@shared/domain/schedules/schedule';
import { findSpa, isSpaHeatMode } from '@shared/domain/spa/spa';
import {
  applyScheduleList,
  findPlanRecord,
  getPlanStatus,
  isMissingPlanObsolete,
  isPastStart,
  isPlanOver,
  mayHaveStarted,
  SPA_PLAN_DRAFT_ID,
  START_TOLERANCE_MS,
  type SpaPlan,
} from '@shared/domain/spa/spaPlan';
import { planSpaRun, type SpaPlanDraft } from '@shared/domain/spa/spaPlanning';
import { fromControllerWallClockMs, toControllerWallClockMs } from '@shared/domain/time/clockOffset';

interface Dependencies {
  controller: ControllerConnection;
  commands: CommandService;
  schedules: ScheduleService;
  clock: Pick<ClockService, 'getOffset'>;
}

/** Writes the spa plan as one run-once record, and deletes that record once the plan is cancelled or over. */
export class SpaPlanService {
  /** A deletion waits for a create in progress. */
  private readonly queue = new SerialQueue();

  constructor(
    private readonly context: ServiceContext,
    private readonly dependencies: Dependencies,
  ) {}

  /** Resolves with the cause when the plan was not made, and with null when it is made or still pending. */
  async createPlan(draft: SpaPlanDraft): Promise<ControllerErrorCode | null> {
    const { stores } = this.context;
    const { controller, schedules } = this.dependencies;
    if (this.hasActivePlan()) {
      return 'invalidSchedule';
    }
    stores.spaPlanActivity.setState({ isCreating: true });
    let errorCode: ControllerErrorCode | null = null;
    try {
      this.setPlan(this.buildPlan(draft, stores.schedules.getState().list));
      await controller.keepOpenDuring(() => this.queue.enqueue(() => this.writePlan(draft)));
    } catch (error) {
      errorCode = toControllerError(error, 'cancelled').code;
    }
    stores.spaPlanActivity.setState({ isCreating: false });
    schedules.resumeCreate();
    return this.hasActivePlan() ? null : errorCode;
  }

  /** Resolves with true when the controller no longer holds the plan. Otherwise the next connection tries again. */
  async cancelPlan(): Promise<boolean> {
    this.updatePlan({ isDiscarded: true });
    if (this.hasPendingCreate()) {
      this.dependencies.schedules.discardCreate(SPA_PLAN_DRAFT_ID);
    }
    await this.deleteDiscardedPlan();
    return this.getPlan() === null;
  }

  /** Forgets a plan that the controller does not list. */
  dismissPlan(): void {
    if (!this.hasActivePlan()) {
      this.setPlan(null);
    }
  }

  setUsualWarmUpMinutes(usualWarmUpMinutes: number): void {
    this.context.stores.spaPlan.setState({ usualWarmUpMinutes });
  }

  /** Never rejects: the plan stays in its store until a list shows that its record is gone. */
  async deleteDiscardedPlan(): Promise<void> {
    const { spaPlanActivity } = this.context.stores;
    const { controller, schedules } = this.dependencies;
    const deleteRecord = async (): Promise<void> => {
      const plan = this.getPlan();
      if (plan?.isDiscarded) {
        await schedules.writer.deleteOwnRecord((list) => findPlanRecord(plan, list));
        if (!this.hasPendingCreate()) {
          this.setPlan(null);
        }
      }
    };
    if (this.getPlan()?.isDiscarded) {
      spaPlanActivity.setState({ isDeleting: true });
      await toWriteResult(controller.keepOpenDuring(() => this.queue.enqueue(deleteRecord)));
      spaPlanActivity.setState({ isDeleting: false });
    }
  }

  /** The schedule list has changed. */
  handleList(): void {
    const { list } = this.context.stores.schedules.getState();
    const plan = this.getPlan();
    if (plan && list) {
      this.setPlan(applyScheduleList(plan, list, this.getControllerMs()));
    }
  }

  async handleState(state: ControllerState): Promise<void> {
    const plan = this.getPlan();
    if (!plan) {
      return;
    }
    if (!this.hasActivePlan()) {
      // Kept any longer, a missing plan would claim the equal record that another phone writes for the next week.
      if (isMissingPlanObsolete(plan, state, this.getControllerMs())) {
        this.setPlan(null);
      }
      return;
    }
    this.trackHeatMode(plan, state);
    if (!plan.isDiscarded && isPlanOver(plan, state, this.getControllerMs())) {
      await this.cancelPlan();
    }
  }

  /** With the phone locked at the tap, no status shows the owner's new heat mode before the start. */
  handleCommandResult(command: Command, { outcome }: WriteResult, origin: CommandOrigin): void {
    if (isSpaHeatMode(command) && origin !== 'sequence' && outcome !== 'notWritten') {
      this.updatePlan({ enablesHeat: command.heatMode === 'off' });
    }
  }

  /** The record is created only once its egg timer has been read back, so that no run is left without an end. */
  private async writePlan(draft: SpaPlanDraft): Promise<void> {
    const { controller, commands, schedules } = this.dependencies;
    const [list] = await Promise.all([schedules.readList(), controller.reloadSnapshot()]);
    const { definition, startMs } = this.buildPlan(draft, list);
    this.updatePlan({ definition });
    const { circuitId } = definition;
    if (getListedEggTimer(list, circuitId) !== draft.eggTimer) {
      assertConfirmed(
        await commands.sendOperation({ type: 'setEggTimer', circuitId, eggTimer: draft.eggTimer }),
      );
    }
    const fillBefore = this.toEpochMs(startMs) - START_TOLERANCE_MS;
    // A suspended app can resume here after the start.
    if (Date.now() >= fillBefore) {
      throw new ControllerError('expired', `The plan's record was not created before ${fillBefore}`);
    }
    if (this.getPlan()?.isDiscarded === false) {
      await schedules.writer.createSchedule({ definition, unit: draft.unit, fillBefore }, SPA_PLAN_DRAFT_ID);
    }
  }

  /** Throws a ControllerError when `draft` must not be written to a controller that holds `list`. */
  private buildPlan(draft: SpaPlanDraft, list: ScheduleList | null): SpaPlan {
    const state = this.dependencies.controller.getReadyState();
    const spa = findSpa(state);
    if (!spa || !list) {
      throw new ControllerError('notReady', 'The controller has no spa, or its schedules have not been read');
    }
    const clockOffset = this.context.stores.clock.getState().offset;
    if (!clockOffset) {
      throw new ControllerError('clockNotSet', "The controller's clock has no valid reading");
    }
    const result = planSpaRun(draft, { state, spa, list, clockOffset, controllerMs: this.getControllerMs() });
    if ('refusal' in result) {
      throw new ControllerError(
        'invalidSchedule',
        `The spa plan is refused with cause ${result.refusal.cause}`,
      );
    }
    return result.plan;
  }

  /** A run that turns the heat on leaves the same override as a warm-up, so the heat mode is set back after it. */
  private trackHeatMode(plan: SpaPlan, state: ControllerState): void {
    const { spaHeatOverride } = this.context.stores;
    const heatMode = findSpa(state)?.heatMode;
    if (!mayHaveStarted(plan, this.getControllerMs())) {
      this.updatePlan({ enablesHeat: heatMode === 'off' || spaHeatOverride.getState().override !== null });
    } else if (plan.enablesHeat && heatMode && heatMode === plan.definition.heatMode) {
      spaHeatOverride.setState({
        override: { heatMode, requestedAt: this.toEpochMs(plan.startMs), isApplied: true },
      });
      this.updatePlan({ enablesHeat: false });
    } else if (isPastStart(plan, this.getControllerMs())) {
      this.updatePlan({ enablesHeat: false });
    }
  }

  private hasActivePlan(): boolean {
    const plan = this.getPlan();
    const isCreating = this.context.stores.spaPlanActivity.getState().isCreating || this.hasPendingCreate();
    return plan !== null && getPlanStatus(plan, isCreating, this.getControllerMs()) !== 'missing';
  }

  private hasPendingCreate(): boolean {
    return this.context.stores.scheduleRecovery.getState().pendingCreate?.draftId === SPA_PLAN_DRAFT_ID;
  }

  private getPlan(): SpaPlan | null {
    return this.context.stores.spaPlan.getState().plan;
  }

  private setPlan(plan: SpaPlan | null): void {
    const { spaPlan } = this.context.stores;
    replaceIfChanged(spaPlan, { ...spaPlan.getState(), plan });
  }

  private updatePlan(changes: Partial<SpaPlan>): void {
    const plan = this.getPlan();
    this.setPlan(plan && { ...plan, ...changes });
  }

  private getControllerMs(): number {
    return toControllerWallClockMs(Date.now(), this.dependencies.clock.getOffset());
  }

  private toEpochMs(controllerMs: number): number {
    return fromControllerWallClockMs(controllerMs, this.dependencies.clock.getOffset());
  }
}
