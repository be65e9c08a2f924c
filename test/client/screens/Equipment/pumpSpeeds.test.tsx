import { screen } from '@testing-library/react-native';
import { NJSPC_CONFIG } from '../../../support/seedStorage';
import { pressButton } from '../../../support/userActions';
import { renderEquipment } from './renderEquipment';

const getPresets = (simulator) => simulator.panel.getEquipment().pumpPresets[0];

async function editSpaPreset() {
  const app = await renderEquipment();
  await pressButton(app.user, 'Spa Mode, 2,950 rpm');
  await pressButton(app.user, '+100 rpm');
  await pressButton(app.user, 'Decrease Speed', 2_000);
  return app;
}

it('writes only on Save', async () => {
  const { user, simulator } = await editSpaPreset();
  expect(simulator.log.writes).toEqual([]);

  await pressButton(user, 'Save', 3_000);

  expect(screen.getByRole('button', { name: 'Spa Mode, 3,040 rpm' })).toBeOnTheScreen();
});

it("stays within the limits of the preset's own unit", async () => {
  const { user, simulator } = await renderEquipment();
  await pressButton(user, 'Fountain, 55 gpm');

  for (let tapCount = 0; tapCount < 5; tapCount += 1) {
    await pressButton(user, '−10 gpm');
  }
  await pressButton(user, 'Save', 3_000);

  expect(getPresets(simulator)[2]).toMatchObject({ value: 15, unit: 'gpm' });
});

it('refuses a preset that changed at the panel while the sheet was open', async () => {
  const { user, simulator } = await editSpaPreset();
  getPresets(simulator)[1].value = 3200;
  await pressButton(user, 'Increase Speed', 6_000);

  await pressButton(user, 'Save', 1_000);

  expect(screen.getByText(/This speed was changed elsewhere/)).toBeOnTheScreen();
  expect(simulator.log.writes).toEqual([]);
});

it('follows a preset that moved to another index', async () => {
  const { user, simulator } = await editSpaPreset();
  getPresets(simulator).shift();

  await pressButton(user, 'Save', 3_000);

  expect(getPresets(simulator).map(({ value }) => value)).toEqual([3040, 55, 1000]);
});

it("shows a condition's preset without a button", async () => {
  await renderEquipment();

  expect(screen.getByText('During freeze protection')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /freeze/ })).toBeNull();
});

it('shows every preset without a button on njsPC', async () => {
  await renderEquipment({ config: NJSPC_CONFIG });

  expect(screen.getByText('2,950 rpm')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /rpm$/ })).toBeNull();
});
