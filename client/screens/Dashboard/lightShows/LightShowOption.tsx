import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { LIGHT_SHOW_GRADIENTS } from '@/constants/lightShowColors';
import { RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { useAdapterCapability } from '@/hooks/useAdapterCapability';
import { useCanControl } from '@/hooks/useConnection';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { playSelectionHaptic } from '@/lib/haptics';
import type { LightShow } from '@shared/domain/lightShow';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

const MARK_SIZE = 24;

interface LightShowOptionProps {
  lightShow: LightShow;
  shape: 'circle' | 'bar';
}

export function LightShowOption({ lightShow, shape }: LightShowOptionProps): ReactElement {
  const t = useTranslate();
  const { colors } = useTheme();
  const { lightShows, stores } = useServices();
  const canControl = useCanControl();
  const canConfirm = useAdapterCapability('reportsLightShowProgress');
  const isLastChosen = useStore(stores.lightShow, ({ lastChosen }) => canConfirm && lastChosen === lightShow);
  const changingShow = useStore(stores.lightShowActivity, ({ change }) => change?.lightShow);
  const name = t(`lights:names.${lightShow}`);
  const isDisabled = !canControl || changingShow !== undefined;
  return (
    <SpringPressable
      aria-label={isLastChosen ? `${name}, ${t('lights:lastChosen')}` : name}
      aria-busy={changingShow === lightShow}
      disabled={isDisabled}
      isDimmed={isDisabled && changingShow !== lightShow}
      onPress={() => {
        playSelectionHaptic();
        void lightShows.startLightShow(lightShow);
      }}
      style={styles.option}
    >
      <LinearGradient
        colors={LIGHT_SHOW_GRADIENTS[lightShow]}
        start={{ x: 0, y: 0.3 }}
        end={{ x: 1, y: 0.7 }}
        style={[styles.swatch, styles[shape]]}
      >
        {isLastChosen ? (
          <View style={[styles.mark, { backgroundColor: colors.surface }]}>
            <Icon name="check" size={16} color={colors.text} />
          </View>
        ) : null}
      </LinearGradient>
      <AppText variant={isLastChosen ? 'captionStrong' : 'caption'} color="text" isCentered>
        {name}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  option: { minWidth: '19%', gap: SPACING.xs + SPACING.xxs },
  swatch: {
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: SHADOWS.thumb,
  },
  circle: { width: SIZES.touchTarget, alignSelf: 'center', borderRadius: RADII.full },
  bar: { borderRadius: RADII.icon },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    boxShadow: SHADOWS.thumb,
  },
});
