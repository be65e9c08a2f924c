import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText, useIsNarrowLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Chip } from './Chip';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

/** A longer action title would squeeze the text, so it goes below it. */
const MAX_INLINE_TITLE_LENGTH = 8;

interface BannerProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message?: string;
  /** A closing line in smaller type. */
  note?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** Reads the text to a screen reader when it appears or changes. */
  isAnnounced?: boolean;
}

export function Banner({
  icon,
  tone = 'neutral',
  title,
  message,
  note,
  action,
  secondaryAction,
  isAnnounced,
}: BannerProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowLayout();
  useAnnouncement(isAnnounced ? [title, message, note].filter(Boolean).join('. ') : null);

  const actions = [action, secondaryAction].filter((item) => item !== undefined);
  const isInline =
    !action ||
    (!isLargeText && !isNarrow && !secondaryAction && action.title.length <= MAX_INLINE_TITLE_LENGTH);
  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <View style={!isInline && styles.topIcon}>
        <Icon name={icon} color={foreground} />
      </View>
      <View style={styles.content}>
        <View accessible role={isAnnounced ? 'alert' : undefined} style={styles.texts}>
          {title ? (
            <AppText variant="secondaryStrong" tone={tone}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="secondary" tone={tone}>
              {message}
            </AppText>
          ) : null}
          {note ? (
            <AppText variant="caption" tone={tone}>
              {note}
            </AppText>
          ) : null}
        </View>
        {isInline ? null : (
          <View style={styles.actions}>
            {actions.map((item) => (
              <Chip key={item.title} isRaised tone={tone} {...item} />
            ))}
          </View>
        )}
      </View>
      {isInline && action ? <TextButton variant="secondaryStrong" tone={tone} {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADII.button,
  },
  content: { flex: 1 },
  texts: { gap: SPACING.xxs, paddingVertical: SPACING.md },
  topIcon: { alignSelf: 'flex-start', paddingTop: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingBottom: SPACING.md },
});
