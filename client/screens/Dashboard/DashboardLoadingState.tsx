import { EmptyState } from '@/components/EmptyState';
import { Grid } from '@/components/Grid';
import { SectionLabel } from '@/components/SectionLabel';
import { Skeleton } from '@/components/Skeleton';
import { RADII } from '@/constants/theme';
import { useConnection, useIsConnecting } from '@/hooks/useConnection';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DashboardColumns } from './DashboardColumns';

const BODY_CARD_HEIGHT = 190;
const TILE_HEIGHT = 100;

/** Stands in for the readings before the first state: a skeleton while connecting, an explanation afterwards. */
export function DashboardLoadingState(): ReactElement {
  const t = useTranslate();
  const isConnecting = useIsConnecting();
  const isUnsupported = useConnection(
    ({ status }) => status.phase === 'offline' && status.error.code === 'unsupportedSystem',
  );
  if (isUnsupported) {
    return (
      <EmptyState
        icon="help-circle"
        tone="neutral"
        title={t('dashboard:help.otherSystems.title')}
        message={t('dashboard:help.otherSystems.message')}
      />
    );
  }
  if (!isConnecting) {
    return (
      <EmptyState
        icon="droplet"
        title={t('dashboard:noReadings.title')}
        message={t('dashboard:noReadings.message')}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <DashboardColumns
        water={
          <Grid columnCount={2}>
            <Skeleton height={BODY_CARD_HEIGHT} radius={RADII.bodyCard} />
            <Skeleton height={BODY_CARD_HEIGHT} radius={RADII.bodyCard} />
          </Grid>
        }
        controls={
          <>
            <SectionLabel title={t('dashboard:sections.controls')} />
            <Grid columnCount={2}>
              {Array.from({ length: 4 }, (_, index) => (
                <Skeleton key={index} height={TILE_HEIGHT} />
              ))}
            </Grid>
          </>
        }
      />
    </View>
  );
}
