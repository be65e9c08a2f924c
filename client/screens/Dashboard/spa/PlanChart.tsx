import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CHART_COLORS, SOLID_COLORS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useTemperatureFormatter } from '@/hooks/useTemperatureFormatter';
import { useTranslate } from '@/hooks/useTranslate';
import { formatPlanTime } from '@/lib/spaPlanText';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Polygon, Stop } from 'react-native-svg';

const HEIGHT = 60;

/** A sketch, not to scale. `x` is a percentage of the width, and `y` is in points. */
const START = { x: 2, y: 50 };
const READY = { x: 36, y: 8 };
const END = { x: 98, y: 8 };

interface PlanChartProps {
  /** In the controller's unit; null when unknown. */
  startTemp: number | null;
  /** Controller wall-clock times. `endMs` is null when the spa never turns off. */
  startMs: number;
  readyMs: number;
  endMs: number | null;
}

export function PlanChart({ startTemp, startMs, readyMs, endMs }: PlanChartProps): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const formatTemperature = useTemperatureFormatter();
  const startLabel =
    startTemp === null
      ? t('spaPlan:sheet.starts')
      : t('spaPlan:sheet.startsAt', { temperature: formatTemperature(startTemp) });
  const endTime = endMs === null ? t('warmUp:eggTimer.never') : formatPlanTime(endMs, formatters);
  return (
    <Card style={styles.card}>
      <TemperatureCurve />
      <View style={styles.labels}>
        <View accessible style={styles.label}>
          <AppText variant="caption">{startLabel}</AppText>
          <AppText variant="cardTitle">{formatPlanTime(startMs, formatters)}</AppText>
        </View>
        <View accessible style={styles.label}>
          <AppText variant="caption">{t('spaPlan:sheet.ready')}</AppText>
          <AppText variant="cardTitle">{formatPlanTime(readyMs, formatters)}</AppText>
        </View>
        <View accessible style={styles.endLabel}>
          <AppText variant="caption">{t('spaPlan:sheet.off')}</AppText>
          <AppText variant="cardTitle">{endTime}</AppText>
        </View>
      </View>
    </Card>
  );
}

function TemperatureCurve(): ReactElement {
  const heatColor = SOLID_COLORS.heat.background;
  const areaPoints = [START, READY, END, { x: END.x, y: HEIGHT }, { x: START.x, y: HEIGHT }];
  const lineProps = { stroke: heatColor, strokeWidth: 3, x1: `${READY.x}%`, y1: READY.y };
  return (
    <View aria-hidden style={styles.curve}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 100 ${HEIGHT}`} preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="planArea" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={CHART_COLORS.heat} stopOpacity={0.35} />
            <Stop offset="1" stopColor={CHART_COLORS.heat} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Polygon points={areaPoints.map(({ x, y }) => `${x},${y}`).join(' ')} fill="url(#planArea)" />
      </Svg>
      <Svg width="100%" height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Line {...lineProps} x2={`${START.x}%`} y2={START.y} />
        <Line {...lineProps} x2={`${END.x}%`} y2={END.y} />
        <Circle cx={`${START.x}%`} cy={START.y} r={5} fill={SOLID_COLORS.primary.background} />
        <Circle cx={`${READY.x}%`} cy={READY.y} r={6} fill={heatColor} />
        <Circle cx={`${END.x}%`} cy={END.y} r={5} fill={CHART_COLORS.neutral} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  curve: { height: HEIGHT },
  labels: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  label: { minWidth: '31%', paddingRight: SPACING.md },
  endLabel: { flexGrow: 1, alignItems: 'flex-end' },
});
