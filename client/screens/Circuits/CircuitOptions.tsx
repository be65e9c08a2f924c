import { EggTimerRow } from '@/components/EggTimerRow';
import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { useNavigation } from '@react-navigation/native';
import { ASSIGNABLE_ROLES } from '@shared/domain/circuits/circuitSettings';
import type { Control } from '@shared/domain/circuits/control';
import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';

type CircuitOptionsProps = Pick<
  Control,
  'controlId' | 'circuitIds' | 'role' | 'showOnDashboard' | 'showOnWatch'
>;

/** Takes no name, so that a keystroke of a rename does not render it. */
export const CircuitOptions = memo(function CircuitOptions({
  controlId,
  circuitIds,
  role,
  showOnDashboard,
  showOnWatch,
}: CircuitOptionsProps): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const { circuitSettings, watchBridge } = useServices();
  const assignableRole = ASSIGNABLE_ROLES.find((assignable) => assignable === role);
  // A group has no egg timer: each of its circuits has a row of its own.
  const circuitId = circuitIds.length === 1 ? circuitIds[0] : undefined;
  return (
    <>
      <SwitchRow
        title={t('circuits:row.showOnDashboard')}
        titleVariant="body"
        isOn={showOnDashboard}
        onChange={(isOn) => circuitSettings.setVisibility(controlId, { showOnDashboard: isOn })}
      />
      {watchBridge.isSupported && (
        <SwitchRow
          title={t('circuits:row.showOnWatch')}
          titleVariant="body"
          isOn={showOnWatch}
          onChange={(isOn) => circuitSettings.setVisibility(controlId, { showOnWatch: isOn })}
        />
      )}
      {circuitId !== undefined && <EggTimerRow circuitId={circuitId} titleVariant="body" />}
      {assignableRole && (
        <ListRow
          title={t('circuits:row.changeCircuits')}
          titleVariant="body"
          onPress={() => navigation.navigate('CircuitAssignment', { role: assignableRole })}
        />
      )}
    </>
  );
}, isEqual);
