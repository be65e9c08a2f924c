import { BottomTabBar } from '@react-navigation/bottom-tabs';
import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderConnectedApp } from '../../../support/renderApp';

const PHONE_WINDOW = Dimensions.get('window');

async function setWindowWidth(width: number) {
  await act(async () => Dimensions.set({ window: { ...PHONE_WINDOW, width } }));
}

/** Jest computes no layout, so the position is read from the options that the tab bar receives. */
function getTabBarPosition() {
  const { state, descriptors } = screen.UNSAFE_getByType(BottomTabBar).props;
  return descriptors[state.routes[state.index].key].options.tabBarPosition ?? 'bottom';
}

afterEach(() => setWindowWidth(PHONE_WINDOW.width));

it.each([768, 1180])('shows both columns in a window of %i points', async (width) => {
  await setWindowWidth(width);

  await renderConnectedApp();

  expect(screen.getByRole('heading', { name: 'Water' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Controls' })).toBeOnTheScreen();
});

it('returns to one column when the window narrows below 768 points', async () => {
  await setWindowWidth(1180);
  await renderConnectedApp();

  await setWindowWidth(767);

  expect(screen.queryByRole('heading', { name: 'Water' })).toBeNull();
});

it.each([
  [767, 'bottom'],
  [768, 'left'],
  [1180, 'left'],
])('in a window of %i points has the tabs at the %s', async (width, expectedPosition) => {
  await setWindowWidth(width);

  await renderConnectedApp();

  expect(getTabBarPosition()).toBe(expectedPosition);
});
