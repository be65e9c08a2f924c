import { SIZES } from '@/constants/theme';
import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_MIN_SCALE = 1.35;

/** Uses the window rather than the device, so a tablet in split view gets the phone layout. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= SIZES.wideLayoutMinWidth;
}

/** True at text sizes at which side-by-side content must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_SCALE;
}
