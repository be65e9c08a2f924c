import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { ListGroup } from '@/components/ListGroup';
import { TemperatureRow } from '@/components/TemperatureRow';
import { useCanControl } from '@/hooks/useConnection';
import { useTemperatureFormatter } from '@/hooks/useTemperatureFormatter';
import { useTranslate } from '@/hooks/useTranslate';
import { useWarmUpEstimate } from '@/hooks/useWarmUpEstimate';
import type { ControllerState } from '@shared/domain/controllerState';
import type { Spa } from '@shared/domain/spa/spa';
import { getWarmUpTarget, type WarmUpChoices } from '@shared/domain/spa/spaSequence';
import { suggestSpaTarget, type WarmUpQuestions } from '@shared/domain/spa/warmUpQuestions';
import { useState, type ReactElement } from 'react';
import { AutoOffChoice } from './AutoOffChoice';

interface WarmUpSheetProps {
  spa: Spa;
  state: ControllerState;
  questions: WarmUpQuestions;
  onWarm(choices: WarmUpChoices): void;
  onClose(): void;
}

/** Asks what a warm-up cannot decide by itself: when the spa turns off, and a target above the water. */
export function WarmUpSheet({ spa, state, questions, onWarm, onClose }: WarmUpSheetProps): ReactElement {
  const t = useTranslate();
  const formatTemperature = useTemperatureFormatter();
  const canControl = useCanControl();
  const presentTarget = getWarmUpTarget(spa, state);
  const { startTemp } = useWarmUpEstimate({ targetTemp: presentTarget });
  const [chosenTarget, setChosenTarget] = useState(() =>
    questions.isTargetBelowWater ? suggestSpaTarget(spa, startTemp, state) : undefined,
  );
  const targetTemp = chosenTarget ?? presentTarget;
  return (
    <BottomSheet
      isVisible
      title={t(`warmUp:sheet.title.${questions.timerProblem ?? 'target'}`)}
      onClose={onClose}
    >
      {chosenTarget !== undefined && (
        <>
          {startTemp !== null && (
            <Footnote>
              {t('warmUp:sheet.target', {
                target: formatTemperature(presentTarget),
                water: formatTemperature(startTemp),
              })}
            </Footnote>
          )}
          <ListGroup>
            <TemperatureRow
              title={t('warmUp:sheet.temperature')}
              body={spa}
              unit={state.controllerUnits}
              targetTemp={chosenTarget}
              onChange={setChosenTarget}
            />
          </ListGroup>
        </>
      )}
      {questions.timerProblem ? (
        <AutoOffChoice
          spa={spa}
          state={state}
          targetTemp={targetTemp}
          timerProblem={questions.timerProblem}
          onWarm={(eggTimer) => onWarm({ eggTimer, targetTemp: chosenTarget })}
        />
      ) : (
        <Button
          variant="heat"
          icon="material:fire"
          title={t('spa:warmUp', { temperature: formatTemperature(targetTemp) })}
          isDisabled={!canControl}
          onPress={() => onWarm({ targetTemp })}
        />
      )}
    </BottomSheet>
  );
}
