import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { IconContainer } from '@/components/IconContainer';
import { Screen } from '@/components/Screen';
import { SPACING } from '@/constants/theme';
import { useTranslate } from '@/hooks/useTranslate';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const SECTIONS = [
  { key: 'unofficial', icon: 'info', tone: 'primary' },
  { key: 'risk', icon: 'alert-triangle', tone: 'light' },
  { key: 'safety', icon: 'thermometer', tone: 'heat' },
  { key: 'deviceData', icon: 'smartphone', tone: 'success' },
  { key: 'serverData', icon: 'server', tone: 'water' },
  { key: 'trademarks', icon: 'award', tone: 'neutral' },
] as const;

export function LegalScreen(): ReactElement {
  const t = useTranslate();
  return (
    <Screen>
      {SECTIONS.map(({ key, icon, tone }) => (
        <Card key={key} style={styles.card}>
          <View style={styles.heading}>
            <IconContainer icon={icon} tone={tone} />
            <AppText role="heading" variant="bodyStrong" style={styles.title}>
              {t(`settings:legal.${key}.title`)}
            </AppText>
          </View>
          <AppText color="secondaryText">{t(`settings:legal.${key}.body`)}</AppText>
        </Card>
      ))}
      <Footnote isCentered>
        {t('settings:legal.version', { version: Constants.expoConfig?.version })}
      </Footnote>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
