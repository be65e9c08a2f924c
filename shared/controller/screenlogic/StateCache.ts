import type { BodyKind, ControllerSnapshot } from '../../domain/controllerState';
import type { TemperatureUnit } from '../../domain/temperature';
import { ControllerError } from '../ControllerError';
import { isFahrenheitTarget } from '../readingRange';
import {
  clearUpperFlags,
  CONFIG_REQUEST,
  hasEquipment,
  type ControllerConfig,
} from './messages/controllerConfig';
import { FIRMWARE_BUILD_REQUEST } from './messages/firmwareVersion';
import { decodeStatus, STATUS_REQUEST, type Status } from './messages/status';
import type { Session } from './Session';
import { buildSnapshot, describeInstallation, getBodyCode, type Installation } from './snapshot';

const LAST_BUILD_WITHOUT_UPPER_FLAGS = 736;

/** Holds a connection's latest configuration and status, and decides when the configuration is read again. */
export class StateCache {
  private installation: Installation | null = null;
  private isConfigCurrent = false;
  private status: Status = { state: 'synchronizing' };
  /** The signature of the previous ready status; initially that of the first configuration. */
  private signature: string | null = null;
  private firmwareBuild: Promise<number | null> | null = null;

  constructor(private readonly session: Session) {}

  getInstallation(): Installation {
    if (!this.installation) {
      throw new ControllerError('notReady', 'The configuration has not been read');
    }
    return this.installation;
  }

  /** Returns null when the latest status needs a configuration that has not been read yet. */
  getSnapshot(): ControllerSnapshot | null {
    const needsConfig = this.status.state === 'ready' && !this.isConfigCurrent;
    return needsConfig ? null : buildSnapshot(this.getInstallation(), this.status);
  }

  getBodyCode(kind: BodyKind): number {
    return getBodyCode(kind, this.getInstallation(), this.status);
  }

  invalidateConfig(): void {
    this.isConfigCurrent = false;
  }

  setStatus(status: Status): void {
    this.status = status;
    if (status.state === 'synchronizing') {
      this.invalidateConfig();
    } else if (status.state === 'ready' && this.signature !== null) {
      const isFahrenheit = status.bodies.some(({ heatSetpoint }) => isFahrenheitTarget(heatSetpoint));
      const signature = getSignature(status.circuits, isFahrenheit ? 'F' : 'C');
      if (signature !== this.signature) {
        this.signature = signature;
        this.invalidateConfig();
      }
    }
  }

  async readSnapshot(): Promise<ControllerSnapshot> {
    await this.readStatus();
    return this.getSnapshot() ?? this.reloadSnapshot();
  }

  async reloadSnapshot(): Promise<ControllerSnapshot> {
    const [status, reportedConfig] = await Promise.all([
      this.readStatus(),
      this.session.read(CONFIG_REQUEST),
    ]);
    const installation = describeInstallation(await this.correctEquipmentFlags(reportedConfig));
    this.installation = installation;
    this.signature ??= getSignature(reportedConfig.circuits, reportedConfig.unit);
    // The adapter reloads the configuration while it synchronizes, so one read then may be incomplete.
    this.isConfigCurrent = status.state !== 'synchronizing' && this.status.state !== 'synchronizing';
    return buildSnapshot(installation, this.isConfigCurrent ? this.status : { state: 'synchronizing' });
  }

  /** Stores the status while decoding it, so that a push later in the same chunk is not overwritten. */
  private readStatus(): Promise<Status> {
    return this.session.read({
      ...STATUS_REQUEST,
      decodeResponse: (reader) => {
        this.setStatus(decodeStatus(reader));
        return this.status;
      },
    });
  }

  /** The hybrid heater flag is the only upper flag in use, so the build is requested only when it is set. */
  private async correctEquipmentFlags(config: ControllerConfig): Promise<ControllerConfig> {
    if (!hasEquipment(config, 'hybridHeater')) {
      return config;
    }
    this.firmwareBuild ??= this.session.readOptional(FIRMWARE_BUILD_REQUEST);
    const build = await this.firmwareBuild;
    const hasUndefinedFlags = build !== null && build <= LAST_BUILD_WITHOUT_UPPER_FLAGS;
    return hasUndefinedFlags ? { ...config, equipmentFlags: clearUpperFlags(config.equipmentFlags) } : config;
  }
}

/** Summarizes what a status reveals about the configuration: the circuit ids, and the unit that its setpoints imply. */
function getSignature(circuits: { circuitId: number }[], unit: TemperatureUnit): string {
  const circuitIds = circuits.map(({ circuitId }) => circuitId).sort((first, second) => first - second);
  return `${unit}:${circuitIds.join()}`;
}
