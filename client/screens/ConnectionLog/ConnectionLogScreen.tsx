import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footnote } from '@/components/Footnote';
import { Screen } from '@/components/Screen';
import { SPACING } from '@/constants/theme';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/lib/toast';
import type { ReactElement } from 'react';
import { FlatList, Share, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatLog } from './formatLog';
import { LogEntryRow } from './LogEntryRow';

export function ConnectionLogScreen(): ReactElement {
  const t = useTranslate();
  const { entries } = useStore(useServices().stores.connectionLog);
  const screenPadding = useScreenPadding('form');

  const shareLog = (): void => {
    Share.share({ title: t('routes.ConnectionLog'), message: formatLog(entries) }).catch(() =>
      showToast({ type: 'error', title: t('settings:log.shareFailed') }),
    );
  };

  if (entries.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="activity"
          title={t('settings:log.empty.title')}
          message={t('settings:log.empty.message')}
        />
      </Screen>
    );
  }
  return (
    <FlatList
      data={entries}
      // The default key is the index. Entries have no id, and their rows hold no state.
      renderItem={({ item, index }) => <LogEntryRow entry={item} index={index} rowCount={entries.length} />}
      contentContainerStyle={screenPadding}
      ListHeaderComponent={
        <View style={styles.header}>
          <Footnote>{t('settings:log.intro')}</Footnote>
          <Button variant="tinted" icon="share" title={t('settings:log.share')} onPress={shareLog} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
