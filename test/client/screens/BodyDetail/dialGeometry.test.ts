import { getArcPoint, getDraggedFraction } from '@/screens/BodyDetail/dialGeometry';

it.each([0, 0.3, 0.5, 0.9, 1])('moves the knob to a finger at fraction %d of the arc', (fraction) => {
  expect(getDraggedFraction(getArcPoint(fraction), 0.5)).toBeCloseTo(fraction);
});

it('keeps the knob at the minimum when the finger crosses the gap to the maximum', () => {
  expect(getDraggedFraction(getArcPoint(1), 0)).toBe(0);
});

it('keeps the knob at the maximum when the finger crosses the gap to the minimum', () => {
  expect(getDraggedFraction(getArcPoint(0), 1)).toBe(1);
});
