import { SPACING } from '@/constants/theme';
import { useRef, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type RefreshControlProps } from 'react-native';

/** CSS pixels of wheel or finger movement past the top edge. */
const PULL_DISTANCE = 80;

/**
 * Stands in for RefreshControl, which is inert in a browser: scrolling up or dragging down at the top refreshes.
 * react-native-web passes the scroll view as `children`.
 */
export function BrowserRefreshControl(props: RefreshControlProps): ReactElement {
  const { refreshing, onRefresh, tintColor, children } = props;
  const touchStartY = useRef(0);
  const handlePull = (container: HTMLElement, distance: number): void => {
    const isAtTop = container.lastElementChild?.scrollTop === 0;
    if (isAtTop && distance > PULL_DISTANCE && !refreshing) {
      onRefresh?.();
    }
  };
  return (
    <div
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}
      onWheel={(event) => handlePull(event.currentTarget, -event.deltaY)}
      onTouchStart={(event) => (touchStartY.current = event.changedTouches[0]?.clientY ?? 0)}
      onTouchEnd={(event) =>
        handlePull(event.currentTarget, (event.changedTouches[0]?.clientY ?? 0) - touchStartY.current)
      }
    >
      {refreshing && (
        <View style={styles.indicator}>
          <ActivityIndicator aria-label="Refreshing" color={tintColor} />
        </View>
      )}
      {children}
    </div>
  );
}

const styles = StyleSheet.create({ indicator: { padding: SPACING.lg } });
