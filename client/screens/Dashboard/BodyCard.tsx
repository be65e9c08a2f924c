import { AppText } from '@/components/AppText';
import { BodySurface } from '@/components/BodySurface';
import { Icon, type IconName } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { Waves } from '@/components/Waves';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useBodyPalette } from '@/hooks/useBodyPalette';
import { useBodyStatus } from '@/hooks/useBodyStatus';
import { useFormatPastTime } from '@/hooks/useFormatPastTime';
import { useIsNarrowLayout } from '@/hooks/useLayout';
import { useTemperatureFormatter } from '@/hooks/useTemperatureFormatter';
import { useTranslate } from '@/hooks/useTranslate';
import { useWaterReading } from '@/hooks/useWaterReading';
import { getHeatModeName } from '@/lib/displayNames';
import { useNavigation } from '@react-navigation/native';
import type { Body } from '@shared/domain/controllerState';
import isEqual from 'fast-deep-equal';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const NO_READING = '—';

/** The most that a character of a reading takes, on average, in multiples of its font size. */
const CHARACTER_WIDTH_EM = 0.62;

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
  const palette = useBodyPalette(body);
  const formatTemperature = useTemperatureFormatter();
  const status = useBodyStatus(body);
  const water = useWaterReading(body);
  const formatPastTime = useFormatPastTime();
  const isNarrow = useIsNarrowLayout();
  const [readingWidth, setReadingWidth] = useState(Infinity);

  const reading = water.currentTemp === null ? null : formatTemperature(water.currentTemp);
  const idleReading = body.isCirculating ? null : water.lastReading;
  const lastReading =
    idleReading && t('dashboard:body.lastReading', { temperature: formatTemperature(idleReading.temp) });
  const caption = idleReading?.at ? formatPastTime(idleReading.at) : status.text;
  const target = t('dashboard:body.target', { temperature: formatTemperature(body.targetTemp) });
  const heatMode =
    body.heatMode === 'off' ? t('dashboard:body.heatOff') : getHeatModeName(body.heatMode, hasHeatPump, t);
  const fontSize = Math.min(
    TYPOGRAPHY.display.fontSize,
    readingWidth / ((reading ?? NO_READING).length * CHARACTER_WIDTH_EM),
  );
  const textStyle = { color: palette.text };
  const secondaryTextStyle = { color: palette.secondaryText };
  return (
    <SpringPressable
      aria-label={[name, reading, lastReading, caption, target, heatMode].filter(Boolean).join(', ')}
      accessibilityHint={t('dashboard:body.openHint')}
      onPress={() => navigation.navigate('BodyDetail', { body: body.kind })}
      style={styles.card}
    >
      <BodySurface palette={palette}>
        <View style={[styles.readings, isNarrow && styles.narrowReadings]}>
          <View style={styles.row}>
            <Icon name={icon} size={22} color={palette.accent} />
            <AppText variant="headline" style={[styles.name, textStyle]}>
              {name}
            </AppText>
            <Icon name="chevron-right" size={18} color={palette.secondaryText} />
          </View>
          <View onLayout={({ nativeEvent }) => setReadingWidth(nativeEvent.layout.width || Infinity)}>
            {lastReading ? (
              <>
                <AppText variant="largeTitle" style={[styles.dash, secondaryTextStyle]}>
                  {NO_READING}
                </AppText>
                <AppText variant={isNarrow ? 'headline' : 'title'} style={textStyle}>
                  {lastReading}
                </AppText>
              </>
            ) : (
              <AppText
                variant="display"
                style={[{ fontSize }, reading ? textStyle : [styles.dash, secondaryTextStyle]]}
              >
                {reading ?? NO_READING}
              </AppText>
            )}
          </View>
          <View style={styles.row}>
            {status.icon ? <Icon name={status.icon} size={16} color={palette.text} /> : null}
            <AppText variant={body.isCirculating ? 'captionStrong' : 'caption'} style={secondaryTextStyle}>
              {caption}
            </AppText>
          </View>
        </View>
        <View>
          {body.isCirculating ? <Waves isMoving={status.isWaterMoving} /> : null}
          <View style={[styles.settings, isNarrow && styles.narrowSettings]}>
            <AppText variant="cardTitle" style={textStyle}>
              {target}
            </AppText>
            <AppText variant="caption" style={secondaryTextStyle}>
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
  readings: { paddingHorizontal: SPACING.lg, paddingTop: 14, paddingBottom: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1, marginRight: -SPACING.sm },
  dash: { fontWeight: '300' },
  settings: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingBottom: 14 },
  narrowReadings: { paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  narrowSettings: { paddingLeft: SPACING.md },
});
