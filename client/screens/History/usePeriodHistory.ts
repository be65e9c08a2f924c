import { useIsConnecting } from '@/hooks/useConnection';
import { useIsUnreachable } from '@/hooks/useIsUnreachable';
import { useServices } from '@/hooks/useServices';
import type { ControllerErrorCode } from '@shared/controller/ControllerError';
import type { HistoryDay } from '@shared/domain/history/history';
import { listKnownDays, listUnreadRanges } from '@shared/domain/history/historyCoverage';
import type { Period } from '@shared/domain/history/historyPeriod';
import type { TimeInterval } from '@shared/domain/time/timeInterval';
import { DAY_MS } from '@shared/domain/time/timeUnits';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

export type PeriodStatus =
  { type: 'loading' | 'loaded' | 'offline' } | { type: 'failed'; errorCode: ControllerErrorCode };

interface PeriodHistory {
  /** The days that have been read. The array keeps its identity until one of them changes. */
  days: HistoryDay[];
  previousDay: HistoryDay | undefined;
  missingRanges: TimeInterval[];
  status: PeriodStatus;
}

export function usePeriodHistory(period: Period, todayMs: number): PeriodHistory {
  const store = useServices().stores.history;
  const { days: daysByStart, load } = useStore(store);
  const days = useStore(
    store,
    useShallow((state) => listKnownDays(state.days, period)),
  );
  const isConnecting = useIsConnecting();
  const isUnreachable = useIsUnreachable();
  const unreadRanges = listUnreadRanges(daysByStart, period, todayMs);

  const getStatus = (): PeriodStatus => {
    if (unreadRanges.length === 0) {
      return { type: 'loaded' };
    }
    if (load?.period !== period || load.stage === 'restoring' || isConnecting) {
      return { type: 'loading' };
    }
    if (isUnreachable) {
      return { type: 'offline' };
    }
    if (load.errorCode) {
      return { type: 'failed', errorCode: load.errorCode };
    }
    return { type: load.stage === 'finished' ? 'loaded' : 'loading' };
  };
  const status = getStatus();
  const getMissingRanges = (): TimeInterval[] => {
    switch (status.type) {
      case 'loaded':
        return [];
      case 'loading':
        // Today is read again at every opening, which needs no notice.
        return unreadRanges.filter(({ startMs }) => startMs < todayMs);
      default:
        return unreadRanges;
    }
  };
  return {
    days,
    previousDay: daysByStart[period.startMs - DAY_MS],
    missingRanges: getMissingRanges(),
    status,
  };
}
