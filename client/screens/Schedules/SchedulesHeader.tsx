import { EmptyState } from '@/components/EmptyState';
import { Footnote } from '@/components/Footnote';
import { IconButton } from '@/components/IconButton';
import { ListSkeleton } from '@/components/ListSkeleton';
import { ScreenTitle } from '@/components/ScreenTitle';
import { Skeleton } from '@/components/Skeleton';
import { RADII, SPACING } from '@/constants/theme';
import { useCanControl } from '@/hooks/useConnection';
import { useIsUnreachable } from '@/hooks/useIsUnreachable';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/lib/toast';
import { useNavigation } from '@react-navigation/native';
import type { ScheduleList } from '@shared/domain/schedules/schedule';
import { hasKnownRuns } from '@shared/domain/schedules/scheduleRuns';
import { listRunnableSchedules } from '@shared/domain/schedules/scheduleSlots';
import { hasFreeSlot } from '@shared/domain/schedules/scheduleValidation';
import { includePlanRun } from '@shared/domain/spa/spaPlan';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { WarningBanners } from './WarningBanners';
import { StatusBanners } from './StatusBanners';
import { TimelineCard } from './TimelineCard';

const TIMELINE_SKELETON_HEIGHT = 168;

interface SchedulesHeaderProps {
  list: ScheduleList | null;
  controllerMs: number;
}

/** Everything above the rows, including the states that have none. */
export function SchedulesHeader({ list, controllerMs }: SchedulesHeaderProps): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const canControl = useCanControl();
  const canAdd = canControl && list !== null;
  const isUnreachable = useIsUnreachable();
  const hasRecurringSchedule = list?.schedules.some(({ isSpecial }) => !isSpecial) ?? false;
  const { plan } = useStore(useServices().stores.spaPlan);
  const runnableSchedules = useMemo(
    () => (list ? listRunnableSchedules(includePlanRun(list, plan)) : []),
    [list, plan],
  );
  const addSchedule = (): void => {
    if (list && !hasFreeSlot(list)) {
      const message = t('schedules:full.message', { total: list.totalSlotCount });
      showToast({ type: 'error', title: t('schedules:full.title'), message });
    } else {
      navigation.navigate('ScheduleEditor', {});
    }
  };

  return (
    <View style={styles.header}>
      <ScreenTitle
        title={t('routes.Schedules')}
        accessory={
          <IconButton
            icon="plus"
            variant="filled"
            label={t('schedules:add')}
            onPress={addSchedule}
            isDisabled={!canAdd}
          />
        }
      />
      <StatusBanners />
      {!list && <MissingList />}
      {runnableSchedules.some(hasKnownRuns) && (
        <>
          {isUnreachable && <Footnote>{t('schedules:offlineFootnote')}</Footnote>}
          <TimelineCard schedules={runnableSchedules} controllerMs={controllerMs} />
          <WarningBanners schedules={runnableSchedules} />
        </>
      )}
      {list && !hasRecurringSchedule && (
        <EmptyState
          icon="calendar"
          title={t('schedules:empty.title')}
          message={t('schedules:empty.message')}
          action={canAdd ? { title: t('schedules:empty.action'), onPress: addSchedule } : undefined}
        />
      )}
    </View>
  );
}

function MissingList(): ReactElement {
  const t = useTranslate();
  const hasLoadFailed = useStore(useServices().stores.scheduleLoad, ({ errorCode }) => errorCode !== null);
  if (useIsUnreachable() || hasLoadFailed) {
    return (
      <EmptyState
        icon="calendar"
        tone="neutral"
        title={t('schedules:unavailable.title')}
        message={t('schedules:unavailable.message')}
      />
    );
  }
  return (
    <>
      <Skeleton height={TIMELINE_SKELETON_HEIGHT} radius={RADII.card} />
      <ListSkeleton rowCount={4} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
