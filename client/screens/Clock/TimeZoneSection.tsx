import { ListGroup } from '@/components/ListGroup';
import { PickerRow } from '@/components/PickerRow';
import { useCurrentMinute } from '@/hooks/useControllerTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';
import { getSyncTime } from '@shared/domain/time/clockSync';
import { getZoneCityName } from '@shared/domain/time/clockZone';
import { sortTimeZones, TIME_ZONES } from '@shared/domain/time/timeZones';
import { useState, type ReactElement } from 'react';
import { useTimeZoneChoice } from './useTimeZoneChoice';

export function TimeZoneSection(): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const nowMs = useCurrentMinute();
  const { poolZone, deviceZone, chooseZone } = useTimeZoneChoice();
  // A zone outside TIME_ZONES stays listed after another is chosen, so that the choice can be undone.
  const [initialZone] = useState(poolZone ?? deviceZone);
  const timeZones = sortTimeZones([...TIME_ZONES, initialZone, poolZone ?? deviceZone, deviceZone], nowMs);
  return (
    <ListGroup>
      <PickerRow
        icon="globe"
        tone="primary"
        title={t('clock:zone.label')}
        options={timeZones.map((timeZone) => ({
          value: timeZone,
          label: `${getZoneCityName(timeZone)} · ${formatters.formatWallClockTime(getSyncTime(nowMs, timeZone))}`,
        }))}
        value={poolZone}
        placeholder={t('clock:zone.choose')}
        onChange={chooseZone}
      />
    </ListGroup>
  );
}
