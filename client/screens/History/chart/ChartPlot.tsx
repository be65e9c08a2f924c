import { CHART_COLORS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { memo, type ReactElement } from 'react';
import Svg, { G, Line, Path } from 'react-native-svg';
import type { ChartGeometry } from './chartGeometry';
import { useSensorColors } from './useSensorColors';

/** Memoized, so that a moving finger does not render the paths again. */
export const ChartPlot = memo(function ChartPlot({ geometry }: { geometry: ChartGeometry }): ReactElement {
  const { width, height, scaleTemp, tempTicks, lines, airArea, poolConnectors, heaterBands } = geometry;
  const { colors } = useTheme();
  const sensorColors = useSensorColors();
  return (
    <Svg width={width} height={height}>
      {tempTicks.map((temp) => (
        <Line key={temp} x1={0} x2={width} y1={scaleTemp(temp)} y2={scaleTemp(temp)} stroke={colors.border} />
      ))}
      <Path d={airArea} fill={sensorColors.air} fillOpacity={0.13} />
      <Path d={heaterBands} fill={CHART_COLORS.heat} fillOpacity={0.3} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={lines.air} stroke={sensorColors.air} strokeWidth={1.25} />
        <Path d={poolConnectors} stroke={sensorColors.pool} strokeWidth={1.25} strokeDasharray="1 3.5" />
        <Path d={lines.pool} stroke={sensorColors.pool} strokeWidth={2.75} />
        <Path d={lines.spa} stroke={sensorColors.spa} strokeWidth={2.75} />
      </G>
    </Svg>
  );
});
