import type { ServiceContext } from '@/services/ServiceContext';
import { createLightShowStore, type LightShowStore } from '@/stores/lightShowStore';
import type { ControllerConnection } from '@shared/controller/ControllerConnection';
import { toControllerError, type ControllerErrorCode } from '@shared/controller/ControllerError';
import type { LightShow } from '@shared/domain/lightShow';
import { getLightShowProgress } from '@shared/domain/lightShowRules';
import { createStore } from 'zustand/vanilla';

const PROGRESS_INTERVAL_MS = 500;

export interface LightShowActivity {
  /** `progress` is 0..1. */
  change: { lightShow: LightShow; progress: number } | null;
  errorCode: ControllerErrorCode | null;
}

/** Starts a colour or a show, and follows the change that the lights go through. */
export class LightShowService {
  readonly store: LightShowStore;
  readonly activityStore = createStore<LightShowActivity>(() => ({ change: null, errorCode: null }));
  private progressTimer: ReturnType<typeof setInterval> | undefined;
  private reportedFraction: number | null = null;

  constructor(
    { persistence, hooks }: ServiceContext,
    private readonly controller: ControllerConnection,
  ) {
    this.store = createLightShowStore(persistence);
    controller.events.on('lightShowProgress', (fraction) => {
      // An end that no progress precedes belongs to the previous change.
      if (fraction < 1 || this.reportedFraction !== null) {
        this.reportedFraction = fraction;
      }
    });
    hooks.adapterChange.add(() => {
      this.store.setState({ lastChosen: null });
      this.endChange(null);
    });
    hooks.forget.add(() => this.endChange(null));
    hooks.dispose.add(() => clearInterval(this.progressTimer));
  }

  /**
   * Has no effect during a change, because the controller selects a show by cycling the lights' power.
   * Never rejects: `activityStore` reports a failure.
   */
  async startLightShow(lightShow: LightShow): Promise<void> {
    if (this.activityStore.getState().change) {
      return;
    }
    this.reportedFraction = null;
    this.activityStore.setState({ change: { lightShow, progress: 0 }, errorCode: null });
    try {
      await this.controller.write((writer) => writer.startLightShow(lightShow));
    } catch (error) {
      this.endChange(toControllerError(error, 'protocolError').code);
      return;
    }
    this.store.setState({ lastChosen: lightShow });
    const startedAt = Date.now();
    this.progressTimer = setInterval(() => this.updateProgress(lightShow, startedAt), PROGRESS_INTERVAL_MS);
  }

  dismissError(): void {
    this.activityStore.setState({ errorCode: null });
  }

  private updateProgress(lightShow: LightShow, startedAt: number): void {
    const progress = getLightShowProgress(Date.now() - startedAt, this.reportedFraction);
    if (progress < 1) {
      this.activityStore.setState({ change: { lightShow, progress } });
    } else {
      this.endChange(null);
    }
  }

  private endChange(errorCode: ControllerErrorCode | null): void {
    clearInterval(this.progressTimer);
    this.activityStore.setState({ change: null, errorCode });
  }
}
