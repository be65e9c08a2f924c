import { NO_SPA_HEATING, recordSpaHeating } from '@shared/domain/spa/spaHeating';
import { getSpaReadiness } from '@shared/domain/spa/spaReadiness';
import { HOUR_MS, MINUTE_MS } from '@shared/domain/time/timeUnits';
import { NO_WATER_READINGS, recordWaterReadings } from '@shared/domain/water/waterReadings';
import { buildBody, buildState, SPA_ID, updateCircuit } from '../stateExamples';

const POLL_INTERVAL_MS = 5_000;

/** Feeds the estimator with the polls of a spa whose target is 102 and which was off at time 0, beside a pool at 80. */
export class ObservedSpa {
  now = 0;
  waterTemp = 80;
  spa = { targetTemp: 102, heating: true, heatSource: 'heater' };
  controllerUnits = 'F';
  isDelayed = false;
  heating;
  private state = buildState();
  private water = NO_WATER_READINGS;

  constructor(rates = {}) {
    this.heating = { ...NO_SPA_HEATING, rates };
  }

  stopHeater() {
    Object.assign(this.spa, { heating: false, heatSource: null });
  }

  pollFor(minuteCount, degreesPerHour = 0) {
    for (let elapsedMs = 0; elapsedMs < minuteCount * MINUTE_MS; elapsedMs += POLL_INTERVAL_MS) {
      this.advance(POLL_INTERVAL_MS, degreesPerHour);
    }
    return this.getReadiness();
  }

  /** Lets time pass without a poll, then polls once. */
  pollAfterGap(minuteCount, degreesPerHour = 0) {
    this.advance(minuteCount * MINUTE_MS, degreesPerHour);
    return this.getReadiness();
  }

  private getReadiness() {
    return getSpaReadiness({ state: this.state, water: this.water, heating: this.heating, now: this.now });
  }

  private advance(gapMs, degreesPerHour) {
    const { controllerUnits, isDelayed } = this;
    this.now += gapMs;
    this.waterTemp += (degreesPerHour * gapMs) / HOUR_MS;
    const reading = Math.round(this.waterTemp);
    const spa = buildBody('spa', {
      isCirculating: true,
      currentTemp: reading,
      lastTemp: reading,
      ...this.spa,
    });
    const bodies = [buildBody('pool'), spa];
    const state = updateCircuit(buildState({ bodies, controllerUnits }), SPA_ID, { isOn: true, isDelayed });
    const observation = { state, previousState: { ...this.state, controllerUnits }, now: this.now, gapMs };
    this.water = recordWaterReadings(this.water, observation, []);
    this.heating = recordSpaHeating(this.heating, this.water.bodies.spa, observation);
    this.state = state;
  }
}
