import { Icon } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { LIGHT_SHOW_ACCENT_GRADIENT } from '@/constants/lightShowColors';
import { RADII, SIZES } from '@/constants/theme';
import { useCanControl } from '@/hooks/useConnection';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LightShowSheet } from './LightShowSheet';

const DISC_SIZE = 30;

export function LightShowButton(): ReactElement {
  const t = useTranslate();
  const { colors } = useTheme();
  const canControl = useCanControl();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SpringPressable
        aria-label={t('lights:title')}
        disabled={!canControl}
        isDimmed={!canControl}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <LinearGradient
          colors={LIGHT_SHOW_ACCENT_GRADIENT}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.disc}
        >
          <Icon name="material:palette" size={16} color={colors.onFill} />
        </LinearGradient>
      </SpringPressable>
      <LightShowSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
