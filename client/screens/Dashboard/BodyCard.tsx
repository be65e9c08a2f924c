import { AppText } from '@/components/AppText';
import { BodySurface } from '@/components/BodySurface';
import { Icon, type IconName } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { Waves } from '@/components/Waves';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useBodyStatus } from '@/hooks/useBodyStatus';
import { useIsNarrowLayout } from '@/hooks/useLayout';
import { useTemperatureFormatter } from '@/hooks/useTemperatureFormatter';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { getHeatModeName } from '@/lib/displayNames';
import { useNavigation } from '@react-navigation/native';
import type { Body } from '@shared/domain/controllerState';
import isEqual from 'fast-deep-equal';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const NO_READING = '—';

/** The width of the widest reading, such as "104°", in multiples of its font size. */
const READING_WIDTH_EM = 2.3;

interface BodyCardProps {
  body: Body;
  name: string;
  icon: IconName;
  hasHeatPump: boolean;
}

export const BodyCard = memo(function BodyCard({
  body,
  name,
  icon,
  hasHeatPump,
}: BodyCardProps): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const formatTemperature = useTemperatureFormatter();
  const status = useBodyStatus(body);
  const isNarrow = useIsNarrowLayout();
  const [readingWidth, setReadingWidth] = useState(Infinity);

  const reading = body.currentTemp === null ? null : formatTemperature(body.currentTemp);
  const caption =
    !body.isCirculating && body.lastTemp !== null
      ? t('dashboard:body.lastReading', { temperature: formatTemperature(body.lastTemp) })
      : status.text;
  const target = t('dashboard:body.target', { temperature: formatTemperature(body.targetTemp) });
  const heatMode =
    body.heatMode === 'off' ? t('dashboard:body.heatOff') : getHeatModeName(body.heatMode, hasHeatPump, t);
  const fontSize = Math.min(TYPOGRAPHY.display.fontSize, readingWidth / READING_WIDTH_EM);
  return (
    <SpringPressable
      aria-label={[name, reading, caption, target, heatMode].filter(Boolean).join(', ')}
      accessibilityHint={t('dashboard:body.openHint')}
      onPress={() => navigation.navigate('BodyDetail', { body: body.kind })}
      style={styles.card}
    >
      <BodySurface kind={body.kind}>
        <View style={[styles.readings, isNarrow && styles.narrowReadings]}>
          <View style={styles.row}>
            <Icon name={icon} size={22} color={colors.onFill} />
            <AppText variant="headline" color="onFill" style={styles.name}>
              {name}
            </AppText>
            <Icon name="chevron-right" size={18} color={colors.onFill} />
          </View>
          <View onLayout={({ nativeEvent }) => setReadingWidth(nativeEvent.layout.width || Infinity)}>
            <AppText variant="display" color="onFill" style={{ fontSize }}>
              {reading ?? NO_READING}
            </AppText>
          </View>
          <View style={styles.row}>
            {status.icon ? <Icon name={status.icon} size={16} color={colors.onFill} /> : null}
            <AppText variant="captionStrong" color="onFill">
              {caption}
            </AppText>
          </View>
        </View>
        <View>
          <Waves isMoving={status.isWaterMoving} />
          <View style={[styles.settings, isNarrow && styles.narrowSettings]}>
            <AppText variant="cardTitle" color="onFill">
              {target}
            </AppText>
            <AppText variant="caption" color="onFill">
              {heatMode}
            </AppText>
          </View>
        </View>
      </BodySurface>
    </SpringPressable>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  readings: { padding: SPACING.lg, paddingBottom: SPACING.xl, gap: SPACING.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1, marginRight: -SPACING.sm },
  settings: { padding: SPACING.lg, paddingTop: SPACING.xs, paddingRight: SPACING.xs },
  narrowReadings: { paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  narrowSettings: { paddingLeft: SPACING.md },
});
