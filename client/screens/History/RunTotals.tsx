import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useControllerState } from '@/hooks/useControllerState';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { PricedRunKind } from '@/stores/historyStore';
import type { HistoryDay, RunKind } from '@shared/domain/history/history';
import { getDailyAverageMinutes, sumRunMinutes, sumRunMs } from '@shared/domain/history/historyTotals';
import { HOUR_MS } from '@shared/domain/time/timeUnits';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { PriceField } from './PriceField';
import { useRunKindLabels } from './useRunKindLabels';

const ROW_ORDER: RunKind[] = ['heater', 'pool', 'solar', 'spa', 'lights'];

/** The heater and the pool are listed even when they did not run, because that is news too. */
const PERMANENT_ROWS: RunKind[] = ['heater', 'pool'];

export function RunTotals({ days }: { days: HistoryDay[] }): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const hasHeatPump = useControllerState()?.hasHeatPump;
  const dailyMinutes = getDailyAverageMinutes(days, 'pool');
  const poolSubtitle = dailyMinutes
    ? t('history:dailyAverage', { duration: formatters.formatHours(dailyMinutes) })
    : undefined;
  return (
    <>
      <SectionLabel title={t('history:timeRunning')} />
      <ListGroup>
        {ROW_ORDER.filter((kind) => PERMANENT_ROWS.includes(kind) || sumRunMs(days, kind) > 0).map((kind) =>
          kind === 'heater' || (kind === 'solar' && hasHeatPump) ? (
            <PricedRow key={kind} kind={kind} days={days} />
          ) : (
            <TotalRow
              key={kind}
              kind={kind}
              days={days}
              subtitle={kind === 'pool' ? poolSubtitle : undefined}
            />
          ),
        )}
      </ListGroup>
    </>
  );
}

interface TotalRowProps extends Pick<
  ListRowProps,
  'subtitle' | 'onPress' | 'aria-expanded' | 'accessibilityHint'
> {
  kind: RunKind;
  days: HistoryDay[];
}

function TotalRow({ kind, days, subtitle, ...rowProps }: TotalRowProps): ReactElement {
  const { name, icon, tone } = useRunKindLabels()[kind];
  const duration = useFormatters().formatHours(sumRunMinutes(days)[kind]);
  return (
    <ListRow
      accessible
      aria-label={[name, duration, subtitle].filter(Boolean).join(', ')}
      title={name}
      subtitle={subtitle}
      icon={icon}
      tone={tone}
      trailing={<AppText variant="bodyStrong">{duration}</AppText>}
      hasChevron={false}
      {...rowProps}
    />
  );
}

function PricedRow({ kind, days }: { kind: PricedRunKind; days: HistoryDay[] }): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const price = useStore(useServices().stores.heatingPrices, (prices) => prices[kind]);
  const [isEditing, setIsEditing] = useState(false);
  const hours = sumRunMs(days, kind) / HOUR_MS;
  const describeCost = (hourlyPrice: number): string =>
    hours > 0
      ? t('history:price.cost', { cost: formatters.formatCurrency(hourlyPrice * hours) })
      : t('history:price.hourly', { price: formatters.formatCurrency(hourlyPrice) });
  return (
    <>
      <TotalRow
        kind={kind}
        days={days}
        subtitle={price === null ? t('history:price.add') : describeCost(price)}
        aria-expanded={isEditing}
        accessibilityHint={t('history:price.label')}
        onPress={() => setIsEditing(!isEditing)}
      />
      {isEditing ? <PriceField kind={kind} price={price} onSaved={() => setIsEditing(false)} /> : null}
    </>
  );
}
