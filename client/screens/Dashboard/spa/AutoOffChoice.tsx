import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useCanControl } from '@/hooks/useConnection';
import { useEggTimer } from '@/hooks/useEggTimer';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { useWarmUpEstimate } from '@/hooks/useWarmUpEstimate';
import { hasSlotForEggTimer } from '@shared/domain/circuits/eggTimer';
import type { ControllerState } from '@shared/domain/controllerState';
import type { Spa } from '@shared/domain/spa/spa';
import {
  AUTO_OFF_OPTIONS,
  DEFAULT_AUTO_OFF_MINUTES,
  endsBeforeReady,
  type TimerProblem,
} from '@shared/domain/spa/warmUpQuestions';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

interface AutoOffChoiceProps {
  spa: Spa;
  state: ControllerState;
  targetTemp: number;
  timerProblem: TimerProblem;
  /** `eggTimer` is undefined when the owner keeps the present one. */
  onWarm(eggTimer?: number): void;
}

/** Offers to warm the spa with a new egg timer or with the present one. */
export function AutoOffChoice({
  spa,
  state,
  targetTemp,
  timerProblem,
  onWarm,
}: AutoOffChoiceProps): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const { spaSequence, stores } = useServices();
  const isDisabled = !useCanControl();
  const { list } = useStore(stores.schedules);
  const presentTimer = useEggTimer(spa.circuitId);
  const estimate = useWarmUpEstimate({ targetTemp });
  const [minutes, setMinutes] = useState(DEFAULT_AUTO_OFF_MINUTES);

  // Without a list, the write itself checks for a slot.
  const hasSlot = list === null || hasSlotForEggTimer(list, spa.circuitId, minutes, state);
  const duration = typeof presentTimer === 'number' ? formatters.formatDuration(presentTimer) : null;
  const presentText = duration
    ? t('warmUp:sheet.presentTimer.minutes', { duration })
    : t(`warmUp:sheet.presentTimer.${presentTimer === 'never' ? 'never' : 'unknown'}`);
  const tooShortText = t('warmUp:sheet.endsBeforeReady', {
    duration: formatters.formatDuration(estimate.minutes ?? 0),
  });
  const keepAction = {
    title: duration ? t('warmUp:sheet.warmAndKeep', { duration }) : t('warmUp:sheet.warmUnchanged'),
    isDisabled,
    onPress: () => {
      spaSequence.acceptEggTimer();
      onWarm();
    },
  };
  if (!hasSlot) {
    return (
      <>
        <Footnote>{presentText}</Footnote>
        <Banner tone="heat" icon="alert-circle" message={t('warmUp:sheet.noSlot')} />
        <Button variant="heat" icon="material:fire" {...keepAction} />
      </>
    );
  }
  return (
    <>
      <Footnote>{`${presentText} ${timerProblem === 'tooLong' ? t('warmUp:sheet.offer') : tooShortText}`}</Footnote>
      <SegmentedControl
        label={t('warmUp:eggTimer.title')}
        options={AUTO_OFF_OPTIONS.map((option) => ({
          value: String(option),
          label: formatters.formatDuration(option, 'short'),
        }))}
        value={String(minutes)}
        onChange={(value) => setMinutes(Number(value))}
      />
      {endsBeforeReady(minutes, estimate) && (
        <Banner tone="heat" icon="alert-circle" message={tooShortText} />
      )}
      <Button
        variant="heat"
        icon="material:fire"
        title={t('warmUp:sheet.warmWithTimer', { duration: formatters.formatDuration(minutes, 'short') })}
        isDisabled={isDisabled}
        onPress={() => onWarm(minutes)}
      />
      <Button variant="text" {...keepAction} />
    </>
  );
}
