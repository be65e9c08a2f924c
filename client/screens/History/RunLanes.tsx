import { Card } from '@/components/Card';
import { SectionLabel } from '@/components/SectionLabel';
import { TimelineLanes } from '@/components/TimelineLanes';
import { useTranslate } from '@/hooks/useTranslate';
import { runKindSchema, type HistoryDay } from '@shared/domain/history/history';
import { isDayComplete } from '@shared/domain/history/historyDays';
import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import type { ReactElement } from 'react';
import { useRunKindLabels } from './useRunKindLabels';

export function RunLanes({ day }: { day: HistoryDay }): ReactElement | null {
  const t = useTranslate();
  const labels = useRunKindLabels();
  const toMinute = (timeMs: number): number => (timeMs - day.startMs) / MINUTE_MS;
  const lanes = runKindSchema.options
    .filter((kind) => day.runs[kind].length > 0)
    .map((kind) => ({
      key: kind,
      name: labels[kind].shortName,
      tone: labels[kind].tone,
      segments: day.runs[kind].map(({ startMs, endMs }) => ({
        startMinute: toMinute(startMs),
        endMinute: toMinute(endMs),
      })),
    }));
  if (lanes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title={t('history:whatRan')} />
      <Card>
        <TimelineLanes lanes={lanes} nowMinute={isDayComplete(day) ? undefined : toMinute(day.endMs)} />
      </Card>
    </>
  );
}
