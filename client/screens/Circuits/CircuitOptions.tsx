import { EggTimerRow } from '@/components/EggTimerRow';
import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import type { NamedControl } from '@/hooks/useControls';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { useNavigation } from '@react-navigation/native';
import { ASSIGNABLE_ROLES } from '@shared/domain/circuits/circuitSettings';
import type { ReactElement } from 'react';

export function CircuitOptions({ control }: { control: NamedControl }): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const { circuitSettings, watchBridge } = useServices();
  const assignableRole = ASSIGNABLE_ROLES.find((role) => role === control.role);
  // A group has no egg timer: each of its circuits has a row of its own.
  const circuitId = control.circuitIds.length === 1 ? control.circuitIds[0] : undefined;
  return (
    <>
      <SwitchRow
        title={t('circuits:row.showOnDashboard')}
        titleVariant="body"
        isOn={control.showOnDashboard}
        onChange={(showOnDashboard) => circuitSettings.setVisibility(control.controlId, { showOnDashboard })}
      />
      {watchBridge.isSupported && (
        <SwitchRow
          title={t('circuits:row.showOnWatch')}
          titleVariant="body"
          isOn={control.showOnWatch}
          onChange={(showOnWatch) => circuitSettings.setVisibility(control.controlId, { showOnWatch })}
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
}
