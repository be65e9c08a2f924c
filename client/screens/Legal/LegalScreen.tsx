import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { Icon } from '@/components/Icon';
import { IconContainer } from '@/components/IconContainer';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SPACING } from '@/constants/theme';
import { useTranslate } from '@/hooks/useTranslate';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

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
  // app.config.ts requires the URL only in a release build.
  const privacyPolicyUrl: string | undefined = Constants.expoConfig?.extra?.privacyPolicyUrl;
  return (
    <Screen>
      {privacyPolicyUrl ? (
        <ListGroup>
          <ListRow
            role="link"
            icon="shield"
            tone="primary"
            title={t('settings:legal.privacyPolicy')}
            trailing={<Icon name="external-link" />}
            hasChevron={false}
            onPress={() => void Linking.openURL(privacyPolicyUrl)}
          />
        </ListGroup>
      ) : null}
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
