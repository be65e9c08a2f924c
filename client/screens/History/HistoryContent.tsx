import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { ListSkeleton } from '@/components/ListSkeleton';
import { Skeleton } from '@/components/Skeleton';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsWideLayout } from '@/hooks/useLayout';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { Period } from '@shared/domain/history/historyPeriod';
import { hasRecords } from '@shared/domain/history/historyDays';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChartCard } from './chart/ChartCard';
import { formatUnreadRange } from './historyText';
import { RunLanes } from './RunLanes';
import { RunTotals } from './RunTotals';
import { usePeriodHistory, type PeriodStatus } from './usePeriodHistory';

const SKELETON_HEIGHT = 306;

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
      <Columns chart={<ChartCard period={period} days={days} previousDay={previousDay} />}>
        {period.kind === 'day' ? <RunLanes day={firstDay} /> : null}
        <RunTotals days={days} />
      </Columns>
    </>
  );
}

interface StatusProps {
  status: PeriodStatus;
  onRetry(): void;
}

function Placeholder({ status, onRetry }: StatusProps): ReactElement {
  const t = useTranslate();
  switch (status.type) {
    case 'loading':
      return (
        <Columns chart={<Skeleton height={SKELETON_HEIGHT} />}>
          <ListSkeleton rowCount={4} />
        </Columns>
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

function Columns({ chart, children }: { chart: ReactNode; children: ReactNode }): ReactElement {
  const isWide = useIsWideLayout();
  return (
    <View style={isWide ? styles.columns : styles.stack}>
      <View style={isWide && styles.chartColumn}>{chart}</View>
      <View style={[styles.stack, isWide && styles.detailColumn]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  columns: { flexDirection: 'row', gap: SPACING.xl },
  chartColumn: { flex: 3 },
  detailColumn: { flex: 2 },
});
