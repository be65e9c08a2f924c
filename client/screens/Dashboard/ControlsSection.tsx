import { EmptyState } from '@/components/EmptyState';
import { Grid } from '@/components/Grid';
import { SectionLabel } from '@/components/SectionLabel';
import type { NamedControl } from '@/hooks/useControls';
import { useTranslate } from '@/hooks/useTranslate';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ControlTile } from './ControlTile';

export function ControlsSection({ controls }: { controls: NamedControl[] }): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const visibleControls = controls.filter((control) => control.showOnDashboard);
  if (visibleControls.length === 0) {
    return (
      <EmptyState
        icon="toggle-left"
        title={t('dashboard:noControls.title')}
        message={t('dashboard:noControls.message')}
        action={{
          title: t('dashboard:noControls.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Circuits' }),
        }}
      />
    );
  }
  return (
    <>
      <SectionLabel title={t('dashboard:sections.controls')} />
      <Grid columnCount={2}>
        {visibleControls.map((control) => (
          <ControlTile key={control.controlId} control={control} />
        ))}
      </Grid>
    </>
  );
}
