import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsWideLayout } from '@/hooks/useLayout';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { mayHaveEarlierRecords } from '@shared/domain/history/historyCoverage';
import { PERIOD_KINDS, type Period, type PeriodKind } from '@shared/domain/history/historyPeriod';
import { DAY_MS } from '@shared/domain/time/timeUnits';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { HistoryColumns } from './HistoryColumns';
import { formatPeriod } from './historyText';

interface PeriodControlsProps {
  period: Period;
  todayMs: number;
  onKindChange(kind: PeriodKind): void;
  /** Receives the nearest day of the neighbouring period. */
  onDayChange(dayMs: number): void;
}

export function PeriodControls({
  period,
  todayMs,
  onKindChange,
  onDayChange,
}: PeriodControlsProps): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const isWide = useIsWideLayout();
  const canStepBack = useStore(useServices().stores.history, ({ days }) =>
    mayHaveEarlierRecords(days, period.startMs),
  );
  return (
    <HistoryColumns
      main={
        <SegmentedControl
          label={t('history:period.label')}
          options={PERIOD_KINDS.map((kind) => ({ value: kind, label: t(`history:period.${kind}.name`) }))}
          value={period.kind}
          onChange={onKindChange}
        />
      }
    >
      <View style={[styles.stepper, !isWide && styles.stackedStepper]}>
        <IconButton
          icon="chevron-left"
          variant="accent"
          label={t(`history:period.${period.kind}.previous`)}
          isDisabled={!canStepBack}
          onPress={() => onDayChange(period.startMs - DAY_MS)}
        />
        <AppText role="heading" aria-live="polite" variant="bodyStrong" isCentered>
          {formatPeriod(period, todayMs, formatters)}
        </AppText>
        <IconButton
          icon="chevron-right"
          variant="accent"
          label={t(`history:period.${period.kind}.next`)}
          isDisabled={period.endMs > todayMs}
          onPress={() => onDayChange(period.endMs)}
        />
      </View>
    </HistoryColumns>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.sm,
  },
  // The buttons' touch targets already space it from its neighbours.
  stackedStepper: { marginVertical: -SPACING.sm },
});
