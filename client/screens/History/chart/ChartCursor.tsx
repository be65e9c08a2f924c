import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { sensorSchema } from '@shared/domain/history/history';
import type { Moment } from '@shared/domain/history/periodSeries';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChartGeometry } from './chartGeometry';
import { useSensorColors } from './useSensorColors';

const DOT_SIZE = 13;

export function ChartCursor({ moment, geometry }: { moment: Moment; geometry: ChartGeometry }): ReactElement {
  const { colors } = useTheme();
  const sensorColors = useSensorColors();
  const left = geometry.scaleTime(moment.timeMs);
  return (
    <View style={[styles.line, { left, height: geometry.height, backgroundColor: colors.text }]}>
      {[...sensorSchema.options].reverse().map((sensor) => {
        const temp = moment.temps[sensor];
        return temp === null ? null : (
          <View
            key={sensor}
            style={[
              styles.dot,
              {
                top: geometry.scaleTemp(temp),
                backgroundColor: sensorColors[sensor],
                borderColor: colors.surface,
              },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', width: 1, alignItems: 'center', pointerEvents: 'none' },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: -DOT_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADII.full,
  },
});
