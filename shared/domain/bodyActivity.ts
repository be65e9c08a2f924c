import type { Body, ControllerState } from './controllerState';

/**
 * What the equipment is doing to a body. 'combined' is the heater with solar heating or a heat pump. 'circulating'
 * claims nothing about heat, so it also covers an unknown heat status.
 */
export type BodyActivity =
  'unknown' | 'idle' | 'circulating' | 'heater' | 'solar' | 'heatPump' | 'combined' | 'cooling';

export function getBodyActivity(
  body: Body,
  { hasHeatPump }: Pick<ControllerState, 'hasHeatPump'>,
): BodyActivity {
  if (!body.isCirculating) {
    return body.isCirculating === null ? 'unknown' : 'idle';
  }
  if (body.cooling) {
    return 'cooling';
  }
  return body.heatSource === 'solar' && hasHeatPump ? 'heatPump' : (body.heatSource ?? 'circulating');
}

/** The controller's Manual Heat option runs the heater while `heatMode` is 'off'. Null means unknown. */
export function isHeatEnabled({ heatMode, heating }: Pick<Body, 'heatMode' | 'heating'>): boolean | null {
  if (heatMode === null) {
    return heating || null;
  }
  return heatMode !== 'off' || heating;
}

/** Water flows past the sensor, and its reading is missing or impossible. */
export function hasSensorFault(body: Body): boolean {
  return body.isCirculating === true && body.currentTemp === null;
}
