import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { Footnote } from '@/components/Footnote';
import { ListSkeleton } from '@/components/ListSkeleton';
import { Skeleton } from '@/components/Skeleton';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { Period } from '@shared/domain/history/historyPeriod';
import { hasInvalidSamples, hasRecords } from '@shared/domain/history/historyDays';
import type { ReactElement } from 'react';
import { ChartCard } from './chart/ChartCard';
import { usePlotHeight } from './chart/usePlotHeight';
import { HistoryColumns } from './HistoryColumns';
import { formatUnreadRange } from './historyText';
import { RunLanes } from './RunLanes';
import { RunTotals } from './RunTotals';
import { usePeriodHistory, type PeriodStatus } from './usePeriodHistory';

/** What the chart's card adds to the height of its plot. */
const CARD_EXTRA_HEIGHT = 114;

interface HistoryContentProps {
  period: Period;
  todayMs: number;
}

export function HistoryContent({ period, todayMs }: HistoryContentProps): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const { history } = useServices();
  const { days, previousDay, missingRanges, status } = usePeriodHistory(period, todayMs);
  const retry = (): void => void history.refresh();
  const [firstDay] = days;
  if (!firstDay || !days.some(hasRecords)) {
    return <Placeholder status={status} onRetry={retry} />;
  }
  const dates = missingRanges.map((range) => formatUnreadRange(range, todayMs, formatters, t)).join(', ');
  return (
    <>
      {missingRanges.length > 0 ? <MissingBanner dates={dates} status={status} onRetry={retry} /> : null}
      <HistoryColumns main={<ChartCard period={period} days={days} previousDay={previousDay} />}>
        {period.kind === 'day' ? <RunLanes day={firstDay} /> : null}
        <RunTotals days={days} />
        {days.some(hasInvalidSamples) ? <Footnote>{t('history:missing.invalidSamples')}</Footnote> : null}
      </HistoryColumns>
    </>
  );
}

interface StatusProps {
  status: PeriodStatus;
  onRetry(): void;
}

function Placeholder({ status, onRetry }: StatusProps): ReactElement {
  const t = useTranslate();
  const plotHeight = usePlotHeight();
  switch (status.type) {
    case 'loading':
      return (
        <HistoryColumns main={<Skeleton height={plotHeight + CARD_EXTRA_HEIGHT} />}>
          <ListSkeleton rowCount={4} />
        </HistoryColumns>
      );
    case 'offline':
      return (
        <EmptyState
          icon="material:chart-line"
          tone="neutral"
          title={t('history:offline.title')}
          message={t('history:offline.message')}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title={t('history:readFailed')}
          message={t(`errors:${status.errorCode}`)}
          action={{ title: t('actions.retry'), onPress: onRetry }}
        />
      );
    case 'loaded':
      return (
        <EmptyState
          icon="material:chart-line"
          title={t('history:empty.title')}
          message={t('history:empty.message')}
        />
      );
  }
}

function MissingBanner({ dates, status, onRetry }: StatusProps & { dates: string }): ReactElement {
  const t = useTranslate();
  if (status.type === 'loading') {
    return <Banner icon="refresh-cw" tone="primary" message={t('history:missing.loading', { dates })} />;
  }
  const title = t('history:missing.title', { dates });
  return status.type === 'failed' ? (
    <Banner
      isAnnounced
      icon="alert-circle"
      tone="heat"
      title={title}
      message={t('history:missing.failed', { cause: t(`errors:${status.errorCode}`) })}
      action={{ title: t('actions.retry'), onPress: onRetry }}
    />
  ) : (
    <Banner icon="clock" title={title} message={t('history:missing.offline')} />
  );
}
