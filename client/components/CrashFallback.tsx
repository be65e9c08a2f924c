import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from './EmptyState';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const t = useTranslate();
  const { colors } = useTheme();
  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.content}>
      <EmptyState
        icon="life-buoy"
        tone="heat"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ title: t('actions.retry'), onPress: () => resetErrorBoundary() }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
