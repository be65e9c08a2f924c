import { Icon } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { COLOR_RING_GRADIENT } from '@/constants/lightShowColors';
import { RADII, SIZES } from '@/constants/theme';
import { useCanControl } from '@/hooks/useConnection';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LightShowSheet } from './LightShowSheet';

const RING_SIZE = 30;
const RING_WIDTH = 2.5;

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
          colors={COLOR_RING_GRADIENT}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.ring}
        >
          <View style={[styles.center, { backgroundColor: colors.surface }]}>
            <Icon name="material:palette" size={16} color={colors.text} />
          </View>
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
  ring: { width: RING_SIZE, height: RING_SIZE, padding: RING_WIDTH, borderRadius: RADII.full },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
