import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { AXIS_SIZE } from '@/screens/History/chart/ChartAxes';

const PLOT_WIDTH = 288;

/** Jest lays nothing out, and the chart draws only once it has a width. */
export function layOutChart() {
  const layout = { width: PLOT_WIDTH + AXIS_SIZE.width };
  fireEvent(screen.getByTestId('historyPlot'), 'layout', { nativeEvent: { layout } });
}

/** The library's fireGestureHandler always lifts the finger again. */
function getChartHandlers() {
  return getByGestureTestId('historyChart').handlers as {
    onUpdate(event: object): void;
    onFinalize(event: object, hasSucceeded: boolean): void;
  };
}

/** Holds a finger at `fraction` of the period. */
export function holdFinger(fraction: number) {
  act(() => getChartHandlers().onUpdate({ x: fraction * PLOT_WIDTH }));
}

export function liftFinger() {
  act(() => getChartHandlers().onFinalize({}, true));
}
