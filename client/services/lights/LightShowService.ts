import type { Stores } from '@/stores/createStores';
import type { ControllerConnection } from '@shared/controller/ControllerConnection';
import { toControllerError, type ControllerErrorCode } from '@shared/controller/ControllerError';
import type { LightShow } from '@shared/domain/lightShow';
import { getLightShowProgress } from '@shared/domain/lightShowRules';

const PROGRESS_INTERVAL_MS = 500;

/** Starts a colour or a show, and tracks the change that the lights go through. */
export class LightShowService {
  private progressTimer: ReturnType<typeof setInterval> | undefined;
  private reportedFraction: number | null = null;

  constructor(
    private readonly stores: Stores,
    private readonly controller: ControllerConnection,
  ) {}

  handleProgress(fraction: number): void {
    // An end that no progress precedes belongs to the previous change.
    if (fraction < 1 || this.reportedFraction !== null) {
      this.reportedFraction = fraction;
    }
  }

  stopProgress(): void {
    clearInterval(this.progressTimer);
  }

  /**
   * Has no effect during a change, because the controller selects a show by cycling the lights' power.
   * Never rejects: `lightShowActivity` reports a failure.
   */
  async startLightShow(lightShow: LightShow): Promise<void> {
    if (this.stores.lightShowActivity.getState().change) {
      return;
    }
    this.reportedFraction = null;
    this.stores.lightShowActivity.setState({ change: { lightShow, progress: 0 }, errorCode: null });
    try {
      await this.controller.write((writer) => writer.startLightShow(lightShow));
    } catch (error) {
      this.endChange(toControllerError(error, 'protocolError').code);
      return;
    }
    this.stores.lightShow.setState({ lastChosen: lightShow });
    const startedAt = Date.now();
    this.progressTimer = setInterval(() => this.updateProgress(lightShow, startedAt), PROGRESS_INTERVAL_MS);
  }

  dismissError(): void {
    this.stores.lightShowActivity.setState({ errorCode: null });
  }

  private updateProgress(lightShow: LightShow, startedAt: number): void {
    const progress = getLightShowProgress(Date.now() - startedAt, this.reportedFraction);
    if (progress < 1) {
      this.stores.lightShowActivity.setState({ change: { lightShow, progress } });
    } else {
      this.endChange(null);
    }
  }

  private endChange(errorCode: ControllerErrorCode | null): void {
    this.stopProgress();
    this.stores.lightShowActivity.setState({ change: null, errorCode });
  }
}
