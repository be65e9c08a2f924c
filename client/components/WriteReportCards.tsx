import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCanControl } from '@/hooks/useConnection';
import { useServices } from '@/hooks/useServices';
import { useWriteTextContext } from '@/hooks/useWriteTextContext';
import { playErrorHaptic } from '@/lib/haptics';
import { buildWriteReports, type WriteReport } from '@/lib/writeReports';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { ToastCard } from './ToastCard';

/** For a report that is not persistent. */
const VISIBILITY_MS = 10_000;

/** ToastHost measures it. */
export const writeReportsHeight = createStore<number>(() => 0);

/** Moves what follows it at the top of a screen out from under the cards. */
export function WriteReportSpacer(): ReactElement | null {
  const height = useStore(writeReportsHeight);
  return height > 0 ? <View style={{ height }} /> : null;
}

/** The one display of every write that was not confirmed. A card goes as soon as a read corrects it. */
export function WriteReportCards(): ReactElement[] {
  const { stores } = useServices();
  const { records } = useStore(stores.writes);
  const { isPaused } = useStore(stores.writeReporting);
  const context = useWriteTextContext();
  const isLive = useCanControl();
  const reports = context && !isPaused ? buildWriteReports(records, { ...context, isLive }) : [];
  return reports.map((report) => <WriteReportCard key={report.id} {...report} />);
}

function WriteReportCard({ type, title, message, writes, isPersistent }: WriteReport): ReactElement {
  const { writeTracker } = useServices();
  const dismissReport = (): void => writes.forEach((write) => writeTracker.dismissReport(write));
  const handleTimeout = useEffectEvent(dismissReport);
  useAnnouncement(`${title}. ${message}`);
  useEffect(() => {
    if (type === 'error') {
      playErrorHaptic();
    }
  }, [type]);
  useEffect(() => {
    const timer = isPersistent ? undefined : setTimeout(() => handleTimeout(), VISIBILITY_MS);
    return () => clearTimeout(timer);
  }, [isPersistent, writes.length]);
  return <ToastCard type={type} title={title} message={message} onClose={dismissReport} />;
}
