import { AppText } from '@/components/AppText';
import { ScreenTitle } from '@/components/ScreenTitle';
import { useTemperatureFormatter } from '@/hooks/useTemperatureFormatter';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ConnectionBadge } from './ConnectionBadge';

export function DashboardHeader({ airTemp }: { airTemp: number | null }): ReactElement {
  const t = useTranslate();
  const formatTemperature = useTemperatureFormatter();
  const title =
    airTemp === null ? (
      t('routes.Dashboard')
    ) : (
      <>
        {formatTemperature(airTemp)}{' '}
        <AppText color="secondaryText" style={styles.suffix}>
          {t('dashboard:outside')}
        </AppText>
      </>
    );
  return <ScreenTitle title={title} accessory={<ConnectionBadge />} />;
}

const styles = StyleSheet.create({
  suffix: { letterSpacing: 0 },
});
