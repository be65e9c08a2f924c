import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Footnote } from '@/components/Footnote';
import { IconContainer } from '@/components/IconContainer';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Stepper } from '@/components/Stepper';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { MAX_SUPER_CHLORINATION_HOURS, type ChlorinatorReading } from '@shared/domain/equipment/chlorinator';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PumpStopBanner } from './PumpStopBanner';

const ICON = 'material:lightning-bolt';
const DEFAULT_HOURS = 8;

interface SuperChlorinationRowProps {
  chlorinator: ChlorinatorReading;
  /** A start or a stop is being written. */
  isPending: boolean;
}

export function SuperChlorinationRow({ chlorinator, isPending }: SuperChlorinationRowProps): ReactElement {
  const t = useTranslate();
  const { equipment } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [hours, setHours] = useState(DEFAULT_HOURS);
  const formatHours = (hourCount: number): string => t('duration.short.hours', { count: hourCount });
  const requestHours = (superChlorinationHours: number): void => {
    setIsSheetOpen(false);
    void equipment.changeChlorinator({ superChlorinationHours });
  };

  if (chlorinator.isSuperChlorinating) {
    const remainingHours = chlorinator.superChlorinationHours;
    return (
      <View>
        <ListRow
          title={t('equipment:superChlorination.running')}
          subtitle={
            remainingHours === null
              ? undefined
              : t('equipment:superChlorination.remaining', { duration: formatHours(remainingHours) })
          }
          leading={<IconContainer isSolid icon={ICON} tone="primary" />}
          detail={
            <Chip
              title={t('equipment:superChlorination.stop')}
              isLoading={isPending}
              onPress={() => requestHours(0)}
            />
          }
        />
        <PumpStopBanner hours={remainingHours ?? 0} style={styles.banner} />
      </View>
    );
  }
  const durationLabel = t('equipment:superChlorination.duration');
  return (
    <View style={styles.action}>
      <Button
        variant="tinted"
        icon={ICON}
        title={t(isPending ? 'equipment:sending' : 'equipment:superChlorination.open')}
        isLoading={isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        isVisible={isSheetOpen}
        title={t('equipment:superChlorination.title')}
        closeLabel={t('actions.cancel')}
        onClose={() => setIsSheetOpen(false)}
      >
        <Footnote>{t('equipment:superChlorination.explanation')}</Footnote>
        <ListGroup>
          <ListRow
            title={durationLabel}
            detail={
              <Stepper
                label={durationLabel}
                valueText={formatHours(hours)}
                canDecrease={hours > 1}
                canIncrease={hours < MAX_SUPER_CHLORINATION_HOURS}
                onStep={(direction) => setHours(hours + direction)}
              />
            }
          />
        </ListGroup>
        <PumpStopBanner hours={hours} />
        <Button
          icon={ICON}
          title={t('equipment:superChlorination.start')}
          onPress={() => requestHours(hours)}
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  banner: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
