import { ConnectionBanner } from '@/components/ConnectionBanner';
import { Screen } from '@/components/Screen';
import { useControllerTime } from '@/hooks/useControllerTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useServices } from '@/hooks/useServices';
import { getPeriod, type PeriodKind } from '@shared/domain/history/historyPeriod';
import { isWithin } from '@shared/domain/time/timeInterval';
import { floorToDay } from '@shared/domain/time/timeUnits';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { HistoryContent } from './HistoryContent';
import { PeriodControls } from './PeriodControls';

export function HistoryScreen(): ReactElement {
  const { history, connection } = useServices();
  const [firstWeekday = 'Mon'] = useFormatters().weekdays;
  const todayMs = floorToDay(useControllerTime());
  const [kind, setKind] = useState<PeriodKind>('week');
  /** A day of the period. Null follows today. */
  const [selectedDayMs, setSelectedDayMs] = useState<number | null>(null);
  const period = useMemo(
    () => getPeriod(kind, selectedDayMs ?? todayMs, firstWeekday),
    [kind, selectedDayMs, todayMs, firstWeekday],
  );

  const selectDay = (dayMs: number): void =>
    setSelectedDayMs(isWithin(todayMs, getPeriod(kind, dayMs, firstWeekday)) ? null : dayMs);

  useEffect(() => {
    void history.showPeriod(period);
    return () => history.hidePeriod();
  }, [history, period]);
  const refreshControl = useRefreshControl(() =>
    connection.refresh().then(() => history.reloadPeriod(period)),
  );

  return (
    <Screen width="full" refreshControl={refreshControl}>
      <PeriodControls period={period} todayMs={todayMs} onKindChange={setKind} onDayChange={selectDay} />
      <ConnectionBanner />
      <HistoryContent period={period} todayMs={todayMs} />
    </Screen>
  );
}
