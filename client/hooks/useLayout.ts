import { SIZES } from '@/constants/theme';
import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_MIN_SCALE = 1.35;

/** Uses the window rather than the device, so a tablet in split view gets the phone layout. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= SIZES.wideLayoutMinWidth;
}

/** True when there is room for a sidebar with labels beside its icons, and for wide margins. */
export function useIsExtraWideLayout(): boolean {
  return useWindowDimensions().width >= SIZES.extraWideLayoutMinWidth;
}

/** True on the smallest phones and in a tablet's narrowest split view. */
export function useIsNarrowLayout(): boolean {
  return useWindowDimensions().width < SIZES.regularLayoutMinWidth;
}

/** True at text sizes at which side-by-side content must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_SCALE;
}
