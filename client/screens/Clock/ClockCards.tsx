import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Icon, type IconName } from '@/components/Icon';
import { Skeleton } from '@/components/Skeleton';
import { SPACING } from '@/constants/theme';
import { useIsUnreachable } from '@/hooks/useIsUnreachable';
import { useControllerTime, useCurrentMinute } from '@/hooks/useControllerTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { toZonedWallClockMs } from '@shared/domain/time/clockZone';
import { fromWallClockMs, type WallClockTime } from '@shared/domain/time/wallClockTime';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

export function ClockCards(): ReactElement {
  const t = useTranslate();
  const { stores } = useServices();
  const isMeasured = useStore(stores.clock, ({ offset }) => offset !== null);
  const hasFailed = useStore(stores.clockActivity, ({ errorCode }) => errorCode !== null);
  const isUnreachable = useIsUnreachable();
  const controllerTime = fromWallClockMs(useControllerTime());
  const { timeZone } = useStore(stores.locale).device;
  const deviceTime = fromWallClockMs(toZonedWallClockMs(useCurrentMinute(), timeZone));
  // A controller in another year can show the same day and time as the phone.
  const hasYear = isMeasured && controllerTime.year !== deviceTime.year;
  return (
    <Grid columnCount={2}>
      <ClockCard
        icon="cpu"
        title={t('clock:controller')}
        time={isMeasured ? controllerTime : null}
        hasYear={hasYear}
        isLoading={!isMeasured && !isUnreachable && !hasFailed}
      />
      <ClockCard icon="smartphone" title={t('clock:device')} time={deviceTime} hasYear={hasYear} />
    </Grid>
  );
}

interface ClockCardProps {
  icon: IconName;
  title: string;
  time: WallClockTime | null;
  hasYear: boolean;
  isLoading?: boolean;
}

function ClockCard({ icon, title, time, hasYear, isLoading = false }: ClockCardProps): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const { colors } = useTheme();
  const timeText = time ? formatters.formatWallClockTime(time) : '—';
  const dateText = time
    ? formatters.formatWallClockDate(time, hasYear ? 'withYear' : 'withWeekday')
    : t('clock:unread');
  const label = [title, ...(isLoading ? [t('loading')] : [timeText, dateText])].join(', ');
  return (
    <Card accessible aria-label={label} style={styles.card}>
      <View style={styles.heading}>
        <Icon name={icon} size={16} color={colors.secondaryText} />
        <AppText variant="secondary" style={styles.title}>
          {title}
        </AppText>
      </View>
      {isLoading ? (
        <Skeleton height={53} />
      ) : (
        <>
          <AppText variant="title">{timeText}</AppText>
          <AppText variant="secondary">{dateText}</AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
});
