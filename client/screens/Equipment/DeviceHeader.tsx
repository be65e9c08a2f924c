import type { IconName } from '@/components/Icon';
import { IconContainer } from '@/components/IconContainer';
import { SPACING, type Tone } from '@/constants/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface DeviceHeaderProps {
  icon: IconName;
  tone: Tone;
  /** Moves below `children` when both do not fit. */
  badge: ReactNode;
  children: ReactNode;
}

export function DeviceHeader({ icon, tone, badge, children }: DeviceHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconContainer icon={icon} tone={tone} />
      <View style={styles.titleRow}>
        <View style={styles.title}>{children}</View>
        {badge}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
