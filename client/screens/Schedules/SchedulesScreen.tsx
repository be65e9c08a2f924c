import { Footnote } from '@/components/Footnote';
import { SectionLabel } from '@/components/SectionLabel';
import { SPACING } from '@/constants/theme';
import { useControllerTime } from '@/hooks/useControllerTime';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { describeSlotUsage } from '@/lib/scheduleText';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ScheduleRow, type ScheduleRowProps } from './ScheduleRow';
import { SchedulesHeader } from './SchedulesHeader';
import { useScheduleSections, type ScheduleSection } from './useScheduleSections';

/** An EasyTouch's 12 slots, with the headers and footers of both sections. */
const INITIAL_ITEM_COUNT = 16;

export function SchedulesScreen(): ReactElement {
  const t = useTranslate();
  const { schedules, clock, connection, stores } = useServices();
  const { list } = useStore(stores.schedules);
  const controllerMs = useControllerTime();
  const sections = useScheduleSections(list, controllerMs);
  const screenPadding = useScreenPadding('form');
  const readController = useCallback(
    () => Promise.all([schedules.refresh(), clock.refresh()]),
    [schedules, clock],
  );
  const refreshControl = useRefreshControl(async () => {
    await connection.refresh();
    await readController();
  });
  // Not every adapter reports a change that was made at the panel.
  useFocusEffect(useCallback(() => void readController(), [readController]));
  const slotUsage = list ? describeSlotUsage(list, t) : undefined;

  return (
    <SectionList<ScheduleRowProps, ScheduleSection>
      sections={sections}
      keyExtractor={({ schedule }) => String(schedule.controllerScheduleId)}
      renderItem={({ item }) => <ScheduleRow {...item} />}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionText}>
          <SectionLabel
            title={t(`schedules:sections.${section.key}`)}
            detail={section.key === sections[0]?.key ? slotUsage : undefined}
          />
        </View>
      )}
      renderSectionFooter={({ section }) =>
        section.key === 'special' ? (
          <View style={styles.sectionText}>
            <Footnote>{t('schedules:sections.specialFootnote')}</Footnote>
          </View>
        ) : null
      }
      ListHeaderComponent={<SchedulesHeader list={list} controllerMs={controllerMs} />}
      ListEmptyComponent={
        list && (
          <View style={styles.sectionText}>
            <Footnote isCentered>{slotUsage}</Footnote>
          </View>
        )
      }
      initialNumToRender={INITIAL_ITEM_COUNT}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      contentContainerStyle={screenPadding}
    />
  );
}

const styles = StyleSheet.create({
  sectionText: { paddingVertical: SPACING.md },
});
