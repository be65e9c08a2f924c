import { Footnote } from '@/components/Footnote';
import { ListGroup } from '@/components/ListGroup';
import { PickerRow } from '@/components/PickerRow';
import { TemperatureRow } from '@/components/TemperatureRow';
import { TimeOfDayRow } from '@/components/TimeOfDayRow';
import { WeekdayPicker } from '@/components/WeekdayPicker';
import { useControllerTime } from '@/hooks/useControllerTime';
import { useEggTimer } from '@/hooks/useEggTimer';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { formatEggTimer, listEggTimerChoices } from '@/lib/eggTimerText';
import type { EggTimer } from '@shared/domain/circuits/eggTimer';
import type { Spa } from '@shared/domain/spa/spa';
import type { TemperatureUnit } from '@shared/domain/temperature';
import { getWeekdayAt } from '@shared/domain/time/wallClockTime';
import type { ReactElement } from 'react';
import type { PlanForm } from './usePlanForm';

const USUAL_WARM_UP_MINUTES = [15, 20, 30, 45, 60, 90, 120, 180, 240];

interface PlanFieldsProps {
  form: PlanForm;
  spa: Spa;
  unit: TemperatureUnit;
  isDisabled: boolean;
}

export function PlanFields({ form, spa, unit, isDisabled }: PlanFieldsProps): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const { spaPlan } = useServices();
  const today = getWeekdayAt(useControllerTime());
  const presentTimer = useEggTimer(spa.circuitId);
  const { values, setValues, estimate, draft } = form;
  const describeTimer = (eggTimer: EggTimer): string => {
    const duration = formatEggTimer(eggTimer, formatters, t);
    return eggTimer === 'never' ? duration : t('spaPlan:sheet.afterStart', { duration });
  };
  return (
    <>
      <WeekdayPicker
        role="radio"
        today={{ weekday: today, label: t('spaPlan:sheet.today') }}
        selectedDays={[values.weekday]}
        onPress={(weekday) => setValues({ weekday })}
        isDisabled={isDisabled}
      />
      <ListGroup>
        <TimeOfDayRow
          title={t('spaPlan:sheet.readyBy')}
          minuteOfDay={values.readyMinute}
          onChange={(readyMinute) => setValues({ readyMinute })}
          isDisabled={isDisabled}
        />
        <TemperatureRow
          title={t('warmUp:sheet.temperature')}
          body={spa}
          unit={unit}
          targetTemp={values.targetTemp}
          onChange={(targetTemp) => setValues({ targetTemp })}
          isDisabled={isDisabled}
        />
        <PickerRow
          title={t('spaPlan:sheet.turnsOff')}
          appearance="pill"
          options={listEggTimerChoices(presentTimer).map((value) => ({ value, label: describeTimer(value) }))}
          value={values.eggTimer}
          onChange={(eggTimer) => setValues({ eggTimer })}
          isDisabled={isDisabled}
        />
        {estimate.minutes === null && (
          <PickerRow
            title={t('spaPlan:sheet.usualDuration')}
            appearance="pill"
            options={USUAL_WARM_UP_MINUTES.map((value) => ({
              value,
              label: formatters.formatDuration(value, 'short'),
            }))}
            value={draft?.warmUpMinutes ?? null}
            placeholder={t('spaPlan:sheet.choose')}
            onChange={(minutes) => spaPlan.setUsualWarmUpMinutes(minutes)}
            isDisabled={isDisabled}
          />
        )}
      </ListGroup>
      {draft === null && <Footnote isCentered>{t('spaPlan:sheet.noRate')}</Footnote>}
    </>
  );
}
