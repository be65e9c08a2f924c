import type { Body, HeatSource } from '../domain/controllerState';

export type HeatStatus = HeatSource | 'idle' | 'cooling' | 'unknown';

export function describeHeatStatus(status: HeatStatus): Pick<Body, 'heating' | 'cooling' | 'heatSource'> {
  switch (status) {
    case 'unknown':
      return { heating: null, cooling: false, heatSource: null };
    case 'idle':
    case 'cooling':
      return { heating: false, cooling: status === 'cooling', heatSource: null };
    default:
      return { heating: true, cooling: false, heatSource: status };
  }
}
