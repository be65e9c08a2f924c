import type { CommandService } from '@/services/CommandService';
import type { Stores } from '@/stores/createStores';
import type { LightShow } from '@shared/domain/lightShow';

/** A change takes 15 to 20 s. It is taken to be over this long after the latest sign of it. */
const CHANGE_TIMEOUT_MS = 18_000;

/** Starts a colour or a show, and tracks the change that the lights go through. */
export class LightShowService {
  private changeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly stores: Stores,
    private readonly commands: CommandService,
  ) {}

  /** Has no effect during a change, because the controller selects a show by cycling the lights' power. */
  async startLightShow(lightShow: LightShow): Promise<void> {
    if (this.stores.lightShowActivity.getState().change) {
      return;
    }
    this.stores.lightShowActivity.setState({ change: { lightShow, progress: null } });
    const { outcome } = await this.commands.sendOperation({ type: 'startLightShow', lightShow });
    if (outcome === 'confirmed') {
      this.stores.lightShow.setState({ lastChosen: lightShow });
      this.restartChangeTimer();
    } else {
      this.endChange();
    }
  }

  handleProgress(fraction: number): void {
    const { change } = this.stores.lightShowActivity.getState();
    if (change && fraction < 1) {
      this.stores.lightShowActivity.setState({ change: { ...change, progress: fraction } });
      this.restartChangeTimer();
    } else if (change?.progress != null) {
      // An end that no progress precedes belongs to the previous change.
      this.endChange();
    }
  }

  stopProgress(): void {
    clearTimeout(this.changeTimer);
  }

  private restartChangeTimer(): void {
    this.stopProgress();
    this.changeTimer = setTimeout(() => this.endChange(), CHANGE_TIMEOUT_MS);
  }

  private endChange(): void {
    this.stopProgress();
    this.stores.lightShowActivity.setState({ change: null });
  }
}
