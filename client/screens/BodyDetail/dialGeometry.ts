export const DIAL_WIDTH = 256;
export const DIAL_HEIGHT = 222;
const CENTER = DIAL_WIDTH / 2;
const RADIUS = 110;

/** Degrees clockwise from the positive x axis: the arc starts at the bottom left and opens downwards. */
const START_ANGLE = 135;
const SWEEP_ANGLE = 270;

export interface Point {
  x: number;
  y: number;
}

/** `fraction` is 0 at the start of the arc and 1 at its end. */
export function getArcPoint(fraction: number): Point {
  const radians = ((START_ANGLE + SWEEP_ANGLE * fraction) * Math.PI) / 180;
  return { x: CENTER + RADIUS * Math.cos(radians), y: CENTER + RADIUS * Math.sin(radians) };
}

export function getArcPath(fraction: number): string {
  const start = getArcPoint(0);
  const end = getArcPoint(fraction);
  const largeArcFlag = SWEEP_ANGLE * fraction > 180 ? 1 : 0;
  return `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

/**
 * Returns the fraction to which a finger at `point` has dragged the knob from `previousFraction`. The knob turns the
 * short way and stops at either end, so a finger that crosses the gap cannot take it from the minimum to the maximum.
 */
export function getDraggedFraction({ x, y }: Point, previousFraction: number): number {
  const fingerAngle = (Math.atan2(y - CENTER, x - CENTER) * 180) / Math.PI;
  const knobAngle = START_ANGLE + SWEEP_ANGLE * previousFraction;
  const turnAngle = fingerAngle - knobAngle - 360 * Math.round((fingerAngle - knobAngle) / 360);
  return Math.min(1, Math.max(0, previousFraction + turnAngle / SWEEP_ANGLE));
}
