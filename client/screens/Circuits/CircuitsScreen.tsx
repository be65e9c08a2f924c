import { useControllerState } from '@/hooks/useControllerState';
import { useControls, type NamedControl } from '@/hooks/useControls';
import { CONTROL_ROLES, listAssignableRoles } from '@shared/domain/circuits/circuitSettings';
import type { ControllerState } from '@shared/domain/controllerState';
import type { ReactElement } from 'react';
import { CircuitList, type CircuitSection } from './CircuitList';
import { ControlsContext } from './ControlsContext';

export function CircuitsScreen(): ReactElement {
  const state = useControllerState();
  const controls = useControls();
  return (
    <ControlsContext value={controls}>
      <CircuitList sections={state && buildSections(state, controls)} />
    </ControlsContext>
  );
}

/** An assignable role has a row even without a circuit, so that the user can give it one. */
function buildSections(state: ControllerState, controls: NamedControl[]): CircuitSection[] {
  const roles = [...controls.map((control) => control.role), ...listAssignableRoles(state)];
  const sections: CircuitSection[] = [
    { key: 'main', data: CONTROL_ROLES.filter((role) => roles.includes(role)) },
    { key: 'extra', data: controls.filter(({ role }) => role === null).map(({ controlId }) => controlId) },
  ];
  return controls.length === 0 ? [] : sections.filter((section) => section.data.length > 0);
}
