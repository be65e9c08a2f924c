import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconContainer } from '@/components/IconContainer';
import { SPACING, type Tone } from '@/constants/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface DeviceCardProps {
  title: string;
  icon: IconName;
  tone: Tone;
  badge?: ReactNode;
  children: ReactNode;
}

export function DeviceCard({ title, icon, tone, badge, children }: DeviceCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconContainer icon={icon} tone={tone} />
        <View style={styles.titleRow}>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          {badge}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
