import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SPACING } from '@/constants/theme';
import { useTemperatureFormatter } from '@/hooks/useTemperatureFormatter';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConnectionBadge } from './ConnectionBadge';

export function DashboardHeader({ airTemp }: { airTemp: number | null }): ReactElement {
  const t = useTranslate();
  const formatTemperature = useTemperatureFormatter();
  const airReading = airTemp !== null && (
    <View style={styles.air}>
      <Icon name="thermometer" size={15} />
      <AppText variant="secondary">{t('dashboard:air', { temperature: formatTemperature(airTemp) })}</AppText>
    </View>
  );
  return <ScreenTitle title={t('appName')} subtitle={airReading} accessory={<ConnectionBadge />} />;
}

const styles = StyleSheet.create({
  air: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
