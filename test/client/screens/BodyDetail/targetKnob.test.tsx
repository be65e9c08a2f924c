import { getArcPoint } from '@/screens/BodyDetail/dialGeometry';
import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTimers, renderConnectedApp } from '../../../support/renderApp';

const MIN_TARGET = 40;
const MAX_TARGET = 104;
const POOL_TARGET = 82;

const getTargetPoint = (targetTemp) => getArcPoint((targetTemp - MIN_TARGET) / (MAX_TARGET - MIN_TARGET));

async function dragPoolKnob(targetTemps, endState = State.END, options = {}) {
  const app = await renderConnectedApp(options);
  await app.user.press(screen.getByRole('button', { name: /^Pool, / }));
  const origin = getTargetPoint(POOL_TARGET);
  const moves = targetTemps
    .map(getTargetPoint)
    .map(({ x, y }) => ({ translationX: x - origin.x, translationY: y - origin.y }));
  jest.spyOn(Haptics, 'selectionAsync').mockClear();
  await act(async () =>
    fireGestureHandler(getByGestureTestId('targetKnob'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      ...moves,
      { state: endState },
    ]),
  );
  await advanceTimers(2_000);
  return app;
}

it('writes the target once, on release', async () => {
  const { simulator } = await dragPoolKnob([83, 84, 85, 86]);

  expect(simulator.log.writes).toMatchObject([{ type: 'setTarget', targetTemp: 86 }]);
});

it('plays a haptic for each degree', async () => {
  await dragPoolKnob([82.2, 83, 83.2, 84, 85]);

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(3);
});

it('writes nothing when the knob returns to the target', async () => {
  const { simulator } = await dragPoolKnob([86, POOL_TARGET]);

  expect(simulator.log.writes).toEqual([]);
});

it('writes nothing when the system cancels the touch', async () => {
  const { simulator } = await dragPoolKnob([86], State.CANCELLED);

  expect(simulator.log.writes).toEqual([]);
});

it('stops at whole degrees of the display unit', async () => {
  const { simulator } = await dragPoolKnob([85.4], State.END, { preferences: { units: 'C' } });

  expect(simulator.log.writes).toMatchObject([{ type: 'setTarget', targetTemp: 86 }]);
});
