import { ControlIcon } from '@/components/ControlIcon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import type { Forecasts } from '../../hooks/useForecasts';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';
import { formatChangeTime } from '@/lib/changeText';
import { listNextChanges } from '@shared/domain/schedules/upcomingChanges';
import type { ReactElement } from 'react';

const MAX_CHANGE_COUNT = 3;

export function UpNextSection({ forecasts, controllerMs }: Forecasts): ReactElement | null {
  const t = useTranslate();
  const formatters = useFormatters();
  const changes = listNextChanges(forecasts, MAX_CHANGE_COUNT);
  if (changes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title={t('timing:upNext')} />
      <ListGroup>
        {changes.map(({ control, isOn, atMs }) => {
          const title = t(isOn ? 'timing:turnsOn' : 'timing:turnsOff', { name: control.name });
          const time = formatChangeTime(atMs, { controllerMs, formatters, t });
          return (
            <ListRow
              key={`${control.controlId}:${atMs}`}
              accessible
              aria-label={`${title}, ${time}`}
              title={title}
              subtitle={time}
              leading={<ControlIcon category={control.category} />}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
