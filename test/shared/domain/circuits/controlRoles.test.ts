import { assignCircuits, DEFAULT_CIRCUIT_SETTINGS } from '@shared/domain/circuits/circuitSettings';
import { assignRoles, getControlId, separateRoleSettings } from '@shared/domain/circuits/controlRoles';
import { AUX_ID, buildBody, buildState, JETS_ID, POOL_LIGHT_ID } from '../stateExamples';

const GROUP_ID = `${POOL_LIGHT_ID}+${AUX_ID}`;
const WITH_GROUP = assignCircuits(DEFAULT_CIRCUIT_SETTINGS, 'poolLights', [POOL_LIGHT_ID, AUX_ID]);

const getRoleId = (settings, role, state = buildState()) => getControlId(assignRoles(state, settings)[role]);

describe('assignRoles', () => {
  const withTakenCircuit = assignCircuits(WITH_GROUP, 'spaJets', [JETS_ID, AUX_ID]);

  it('takes a newly assigned circuit from the other role', () => {
    expect(getRoleId(withTakenCircuit, 'poolLights')).toBe(String(POOL_LIGHT_ID));
  });

  it.each([[[JETS_ID]], [null]])('returns it to the other role after the assignment %j', (circuitIds) => {
    expect(getRoleId(assignCircuits(withTakenCircuit, 'spaJets', circuitIds), 'poolLights')).toBe(GROUP_ID);
  });

  it('lets the other role take it back', () => {
    const settings = assignCircuits(withTakenCircuit, 'poolLights', [POOL_LIGHT_ID, AUX_ID]);

    expect(getRoleId(settings, 'spaJets')).toBe(String(JETS_ID));
  });

  it.each([
    ['spaJets', ''],
    ['poolLights', GROUP_ID],
  ])('ignores assigned jets without a spa, so that %s has "%s"', (role, expectedId) => {
    expect(getRoleId(withTakenCircuit, role, buildState({ bodies: [buildBody('pool')] }))).toBe(expectedId);
  });
});

describe('separateRoleSettings', () => {
  it('moves the settings of a detected circuit and of a group, and leaves those of a member', () => {
    const controls = {
      [JETS_ID]: { showOnWatch: false },
      [GROUP_ID]: { alias: 'Glow' },
      [AUX_ID]: { alias: 'Steps' },
    };

    expect(separateRoleSettings({ ...WITH_GROUP, controls }, buildState())).toEqual({
      ...WITH_GROUP,
      roles: { spaJets: { showOnWatch: false }, poolLights: { alias: 'Glow' } },
      controls: { [AUX_ID]: { alias: 'Steps' } },
    });
  });

  it('moves nothing a second time', () => {
    const settings = { ...DEFAULT_CIRCUIT_SETTINGS, roles: {}, controls: { [JETS_ID]: { alias: 'Blower' } } };

    expect(separateRoleSettings(settings, buildState())).toEqual(settings);
  });
});
