import { SIZES, SPACING } from '@/constants/theme';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsExtraWideLayout, useIsWideLayout } from './useLayout';

export type ScreenWidth = 'form' | 'full';

/** Returns the `contentContainerStyle` that keeps a screen's content clear of the safe areas and the tab bar. */
export function useScreenPadding(width: ScreenWidth = 'form'): ViewStyle {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const isWide = useIsWideLayout();
  const margin = useIsExtraWideLayout() ? SPACING.xxl : SPACING.xl;
  const isBesideSidebar = isWide && tabBarHeight !== undefined;
  return {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: (width === 'form' ? SIZES.formMaxWidth : SIZES.screenMaxWidth) + 2 * margin,
    paddingTop: isBesideSidebar ? SPACING.xxl : SPACING.sm,
    paddingLeft: margin + (isBesideSidebar ? 0 : insets.left),
    paddingRight: margin + insets.right,
    paddingBottom: SPACING.xl + Math.max(tabBarHeight ?? 0, insets.bottom),
  };
}
