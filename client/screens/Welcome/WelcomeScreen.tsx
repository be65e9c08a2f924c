import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { TextButton } from '@/components/TextButton';
import { DARK_THEME, GRADIENTS, RADII, SPACING } from '@/constants/theme';
import { ThemeContext } from '@/context/ThemeContext';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { StackScreenProps } from '@/navigation/routes';
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Bubbles } from './Bubbles';
import { CompatibilityHelp } from './CompatibilityHelp';
import { CompatibilityList } from './CompatibilityList';

/** In a shorter window the icon shrinks, so that the main button shows without scrolling. */
const FULL_HERO_MIN_HEIGHT = 700;

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>): ReactElement {
  const t = useTranslate();
  const { watchBridge } = useServices();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isShort = useWindowDimensions().height < FULL_HERO_MIN_HEIGHT;
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const links = watchBridge.isSupported ? (['Legal', 'WatchAccess'] as const) : (['Legal'] as const);
  const actions = (
    <View style={styles.actions}>
      <Button title={t('dashboard:welcome.setUp')} onPress={() => navigation.navigate('ConnectionSetup')} />
      <Button
        variant="text"
        title={t('dashboard:welcome.notCompatible')}
        onPress={() => setIsHelpVisible(true)}
      />
      <AppText variant="caption" isCentered>
        {t('dashboard:welcome.disclaimer')}
      </AppText>
      <View style={styles.links}>
        {links.map((route) => (
          <TextButton
            key={route}
            variant="secondaryStrong"
            title={t(`routes.${route}`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </View>
    </View>
  );
  return (
    <LinearGradient
      colors={GRADIENTS.welcome}
      locations={[0, 0.38, 0.75]}
      style={[styles.background, { paddingTop: insets.top }]}
    >
      {isFocused ? <StatusBar style="light" /> : null}
      <Bubbles />
      <ThemeContext value={DARK_THEME}>
        <Screen footer={actions}>
          <View style={[styles.hero, isShort && styles.shortHero]}>
            <Image
              aria-hidden
              source={require('../../../assets/icon.png')}
              style={[styles.icon, isShort && styles.shortIcon]}
            />
            <AppText role="heading" variant="largeTitle" isCentered style={styles.name}>
              {t('appName')}
            </AppText>
            <AppText isCentered>{t('dashboard:welcome.tagline')}</AppText>
          </View>
          <CompatibilityList />
        </Screen>
      </ThemeContext>
      <CompatibilityHelp isVisible={isHelpVisible} onClose={() => setIsHelpVisible(false)} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
  hero: { alignItems: 'center', gap: SPACING.xs, marginTop: 'auto', paddingVertical: SPACING.xl },
  icon: { width: 96, height: 96, marginBottom: SPACING.sm, borderRadius: RADII.card },
  shortHero: { paddingVertical: 0 },
  shortIcon: { width: 72, height: 72, borderRadius: RADII.button },
  name: { fontSize: 40, lineHeight: 48 },
  actions: { gap: SPACING.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.xxl },
});
