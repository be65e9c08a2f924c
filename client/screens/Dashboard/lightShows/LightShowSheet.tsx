import { BottomSheet } from '@/components/BottomSheet';
import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { Grid } from '@/components/Grid';
import { SectionLabel } from '@/components/SectionLabel';
import { SPACING } from '@/constants/theme';
import { useTranslate } from '@/hooks/useTranslate';
import { LIGHT_COLORS, LIGHT_SEQUENCES } from '@shared/domain/lightShow';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LightShowOption } from './LightShowOption';
import { LightShowStatus } from './LightShowStatus';

interface LightShowSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function LightShowSheet({ isVisible, onClose }: LightShowSheetProps): ReactElement {
  const t = useTranslate();
  return (
    <BottomSheet isVisible={isVisible} title={t('lights:title')} onClose={onClose}>
      <Footnote>{t('lights:scope')}</Footnote>
      <LightShowStatus />
      <SectionLabel title={t('lights:colors')} />
      <Card style={styles.colors}>
        {LIGHT_COLORS.map((lightShow) => (
          <LightShowOption key={lightShow} lightShow={lightShow} shape="circle" />
        ))}
      </Card>
      <SectionLabel title={t('lights:sequences')} />
      <Card>
        <Grid columnCount={3}>
          {LIGHT_SEQUENCES.map((lightShow) => (
            <LightShowOption key={lightShow} lightShow={lightShow} shape="bar" />
          ))}
        </Grid>
      </Card>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  colors: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
});
