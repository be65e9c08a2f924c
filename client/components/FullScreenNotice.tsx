import { useTheme } from '@/hooks/useTheme';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from './EmptyState';

/** Takes the place of the navigator. */
export function FullScreenNotice(props: ComponentProps<typeof EmptyState>): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.content}>
      <EmptyState tone="heat" {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
