import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useIsExtraWideLayout, useIsWideLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TAB_BAR_HEIGHT = 56;
const SIDEBAR_WIDTH = 230;

/** Returns the options of a blurred bottom bar, or of a sidebar in the wide layout. */
export function useTabBarOptions(): BottomTabNavigationOptions {
  const { colors, tones, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  // In a narrower window the sidebar puts its labels below the icons, to leave room for two columns.
  const isFullSidebar = useIsExtraWideLayout();

  if (isWide) {
    return {
      tabBarPosition: 'left',
      tabBarVariant: 'material',
      tabBarLabelPosition: isFullSidebar ? 'beside-icon' : 'below-icon',
      tabBarLabelStyle: isFullSidebar ? TYPOGRAPHY.bodyStrong : TYPOGRAPHY.tabLabel,
      tabBarActiveTintColor: tones.primary.foreground,
      tabBarActiveBackgroundColor: tones.primary.background,
      tabBarStyle: { paddingTop: insets.top + SPACING.xxl, minWidth: isFullSidebar ? SIDEBAR_WIDTH : 0 },
    };
  }
  return {
    tabBarLabelPosition: 'below-icon',
    // The bar has a fixed height, which would clip a scaled label.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: TYPOGRAPHY.tabLabel,
    tabBarStyle: [styles.bottomBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
    tabBarBackground: () => (
      <BlurView tint={scheme} intensity={60} style={StyleSheet.absoluteFill}>
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.tabBar }]} />
      </BlurView>
    ),
  };
}

const styles = StyleSheet.create({
  bottomBar: { position: 'absolute', paddingTop: SPACING.xxs, elevation: 0 },
});
