import { Grid } from '@/components/Grid';
import { useTranslate } from '@/hooks/useTranslate';
import { getBodyName } from '@/lib/displayNames';
import type { Control } from '@shared/domain/circuits/control';
import type { ControllerState } from '@shared/domain/controllerState';
import type { ReactElement } from 'react';
import { BodyCard } from './BodyCard';

const BODY_ICONS = { pool: 'material:pool', spa: 'material:hot-tub' } as const;
const SETPOINT_ICONS = { pool: 'material:thermometer-low', spa: 'material:thermometer-high' } as const;

interface BodyCardsProps {
  state: ControllerState;
  controls: Control[];
}

export function BodyCards({ state, controls }: BodyCardsProps): ReactElement {
  const t = useTranslate();
  const icons = state.hasDualSetpoints ? SETPOINT_ICONS : BODY_ICONS;
  return (
    <Grid columnCount={state.bodies.length}>
      {state.bodies.map((body) => (
        <BodyCard
          key={body.kind}
          body={body}
          name={getBodyName(body, state, controls, t)}
          icon={icons[body.kind]}
          hasHeatPump={state.hasHeatPump}
        />
      ))}
    </Grid>
  );
}
