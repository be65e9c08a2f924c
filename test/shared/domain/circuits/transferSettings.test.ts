import { DEFAULT_CIRCUIT_SETTINGS } from '@shared/domain/circuits/circuitSettings';
import { transferSettings } from '@shared/domain/circuits/transferSettings';

const NAMES = ['Blower', 'Light', 'Light', 'AUX 3'];
const SETTINGS = {
  ...DEFAULT_CIRCUIT_SETTINGS,
  roles: { poolLights: { alias: 'Glow' } },
  controls: { '503': { alias: 'Steps' }, '504': { alias: 'Waterfall' } },
  spaJetsCircuitIds: [501],
  poolLightsCircuitIds: [502],
};

function buildInstallation({ model = 'EasyTouch2 8', names = NAMES, firstId = 501, host = null } = {}) {
  return {
    model,
    host,
    circuits: names.map((controllerName, index) => ({ controllerId: firstId + index, controllerName })),
  };
}

it('renumbers the settings for an adapter of the other type', () => {
  const transferred = transferSettings(SETTINGS, buildInstallation(), buildInstallation({ firstId: 2 }));

  expect(transferred).toEqual({
    ...SETTINGS,
    controls: { '4': { alias: 'Steps' }, '5': { alias: 'Waterfall' } },
    spaJetsCircuitIds: [2],
    poolLightsCircuitIds: [3],
  });
});

it('ignores the case and the spacing of a circuit name', () => {
  const current = buildInstallation({ names: NAMES.with(3, 'Aux3') });

  expect(transferSettings(SETTINGS, buildInstallation(), current)).toEqual(SETTINGS);
});

it.each([
  ['EasyTouch1 8', 'EasyTouch 8'],
  ['EasyTouch2 PSL4', 'EasyTouch PSL4'],
  ['IntelliTouch i10+3D', 'IntelliTouch i10D'],
  [null, 'EasyTouch2 8'],
])('takes the model %s for %s', (previousModel, model) => {
  const previous = buildInstallation({ model: previousModel });

  expect(transferSettings(SETTINGS, previous, buildInstallation({ model }))).toEqual(SETTINGS);
});

it.each([
  ['another model', { model: 'EasyTouch2 4' }],
  ['another family', { model: 'IntelliTouch i9+3' }],
  ['one other name', { names: NAMES.with(0, 'Slide') }],
  ['one more circuit', { names: [...NAMES, 'Slide'] }],
])('keeps nothing for a pool with %s', (_description, differences) => {
  const transferred = transferSettings(SETTINGS, buildInstallation(), buildInstallation(differences));

  expect(transferred).toEqual(DEFAULT_CIRCUIT_SETTINGS);
});

describe('an adapter without a permanent id', () => {
  const host = '192.168.1.60';
  const transferTo = (differences) =>
    transferSettings(SETTINGS, buildInstallation({ host }), buildInstallation({ host, ...differences }));

  it('keeps the settings when its controller gains a circuit', () => {
    expect(transferTo({ names: [...NAMES, 'Slide'] })).toEqual(SETTINGS);
  });

  it('keeps the other settings when its controller loses a circuit', () => {
    expect(transferTo({ names: NAMES.slice(0, -1) }).controls).toEqual({ '503': { alias: 'Steps' } });
  });

  it.each([
    ['one more circuit at another address', { names: [...NAMES, 'Slide'], host: '192.168.1.61' }],
    ['other names at the same address', { names: ['Slide', ...NAMES] }],
  ])('keeps nothing for a pool with %s', (_description, differences) => {
    expect(transferTo(differences)).toEqual(DEFAULT_CIRCUIT_SETTINGS);
  });
});

it('drops the setting of a circuit that no longer exists', () => {
  const settings = { ...SETTINGS, controls: { '2': { alias: 'Old' } } };

  expect(transferSettings(settings, buildInstallation(), buildInstallation({ firstId: 2 })).controls).toEqual(
    {},
  );
});
