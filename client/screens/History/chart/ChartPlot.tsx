import { CHART_COLORS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { memo, type ReactElement } from 'react';
import Svg, { G, Line, Path } from 'react-native-svg';
import type { ChartGeometry } from './chartGeometry';
import { useSensorColors } from './useSensorColors';

/** Memoized, so that a moving finger does not render the paths again. */
export const ChartPlot = memo(function ChartPlot({ geometry }: { geometry: ChartGeometry }): ReactElement {
  const { width, height, scaleTemp, tempTicks, isDense, lines, airArea, poolConnectors, heaterBands } =
    geometry;
  const { colors } = useTheme();
  const sensorColors = useSensorColors();
  const strokeWidths = isDense ? { air: 0.6, water: 2 } : { air: 1.25, water: 2.75 };
  return (
    <Svg width={width} height={height}>
      {tempTicks.map((temp) => (
        <Line key={temp} x1={0} x2={width} y1={scaleTemp(temp)} y2={scaleTemp(temp)} stroke={colors.border} />
      ))}
      <Path d={airArea} fill={sensorColors.air} fillOpacity={0.13} />
      <Path d={heaterBands} fill={CHART_COLORS.heat} fillOpacity={0.3} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={lines.air} stroke={sensorColors.air} strokeWidth={strokeWidths.air} />
        <Path
          d={poolConnectors}
          stroke={sensorColors.pool}
          strokeWidth={strokeWidths.air}
          strokeDasharray="1 3.5"
        />
        <Path d={lines.pool} stroke={sensorColors.pool} strokeWidth={strokeWidths.water} />
        <Path d={lines.spa} stroke={sensorColors.spa} strokeWidth={strokeWidths.water} />
      </G>
    </Svg>
  );
});
