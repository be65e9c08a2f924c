import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConnectionBanner } from '@/components/ConnectionBanner';
import { Footnote } from '@/components/Footnote';
import { Screen } from '@/components/Screen';
import { TextButton } from '@/components/TextButton';
import { SPACING } from '@/constants/theme';
import { useCanControl } from '@/hooks/useConnection';
import { useTranslate } from '@/hooks/useTranslate';
import { playErrorHaptic } from '@/lib/haptics';
import { useNavigation } from '@react-navigation/native';
import { findCircuitBody, type ControllerState } from '@shared/domain/controllerState';
import type { Schedule } from '@shared/domain/schedules/schedule';
import isEqual from 'fast-deep-equal';
import { useEffect, useLayoutEffect, useRef, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { CircuitField } from './CircuitField';
import { DaysField } from './DaysField';
import { HeatFields } from './HeatFields';
import { LeaveSheet } from './LeaveSheet';
import {
  NEW_SCHEDULE_VALUES,
  resolveScheduleForm,
  toFormValues,
  type ScheduleFormValues,
} from './scheduleForm';
import { TimeFields } from './TimeFields';
import { useLeaveConfirmation } from './useLeaveConfirmation';
import { useLongRunConfirmation } from './useLongRunConfirmation';
import { useScheduleWrites } from './useScheduleWrites';

/** The header's title does not scale, and larger buttons would overlap it. */
const HEADER_FONT_SCALE = 1;

interface ScheduleEditorFormProps {
  /** Null for a new schedule. */
  initialRecord: Schedule | null;
  state: ControllerState;
}

export function ScheduleEditorForm({ initialRecord, state }: ScheduleEditorFormProps): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const canControl = useCanControl();
  const form = useForm<ScheduleFormValues, ControllerState>({
    defaultValues: initialRecord ? toFormValues(initialRecord, state.controllerUnits) : NEW_SCHEDULE_VALUES,
    resolver: resolveScheduleForm,
    context: state,
    mode: 'onChange',
    shouldFocusError: false,
  });
  const values = useWatch({ control: form.control });
  const body = typeof values.circuitId === 'number' ? findCircuitBody(state, values.circuitId) : undefined;
  const writes = useScheduleWrites(initialRecord, state.controllerUnits, form);
  const { phase, baseValues, saveSchedule, deleteSchedule } = writes;
  const isWriting = phase === 'saving' || phase === 'deleting';
  const isBusy = isWriting || phase === 'done';
  const confirmLongRun = useLongRunConfirmation(state);
  const submitForm = form.handleSubmit(async (validValues) => {
    if (await confirmLongRun(validValues)) {
      await saveSchedule(validValues);
    }
  }, playErrorHaptic);
  const leavePrompt = useLeaveConfirmation(!isEqual(values, baseValues), writes);

  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    // The progress banner is at the top of the form.
    if (isWriting) {
      scrollView.current?.scrollTo({ y: 0, animated: !isMotionReduced });
    }
  }, [isWriting, isMotionReduced]);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerLeft: () => (
        <View style={styles.headerButton}>
          <TextButton
            title={t('actions.cancel')}
            isEmphasized={false}
            maxFontScale={HEADER_FONT_SCALE}
            onPress={() => navigation.goBack()}
          />
        </View>
      ),
      headerRight: () => (
        <View style={styles.headerButton}>
          <TextButton
            title={t('schedules:editor.save')}
            maxFontScale={HEADER_FONT_SCALE}
            onPress={() => void submitForm()}
            isLoading={phase === 'saving'}
            isDisabled={isBusy || !canControl}
          />
        </View>
      ),
    });
  });

  const footer = (
    <>
      {initialRecord && (
        <Button
          variant="destructive"
          title={t('schedules:editor.delete')}
          onPress={() => void deleteSchedule()}
          isLoading={phase === 'deleting'}
          isDisabled={isBusy || !canControl}
        />
      )}
      <Footnote isCentered>{t('schedules:editor.footnote')}</Footnote>
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen ref={scrollView} footer={footer}>
        <ConnectionBanner />
        {isWriting && (
          <Banner
            isAnnounced
            tone="primary"
            icon="upload"
            title={t(phase === 'saving' ? 'schedules:save.progress' : 'schedules:delete.progress')}
            message={t('schedules:progressDetail')}
          />
        )}
        <CircuitField state={state} isNewSchedule={initialRecord === null} isDisabled={isBusy} />
        <DaysField isDisabled={isBusy} />
        <TimeFields isDisabled={isBusy} />
        {body && <HeatFields body={body} state={state} isDisabled={isBusy} />}
      </Screen>
      <LeaveSheet {...leavePrompt} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  headerButton: { paddingHorizontal: SPACING.md },
});
