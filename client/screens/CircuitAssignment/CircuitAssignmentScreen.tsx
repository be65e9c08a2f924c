import { Banner } from '@/components/Banner';
import { CheckboxRow } from '@/components/CheckboxRow';
import { ControlIcon } from '@/components/ControlIcon';
import { Footnote } from '@/components/Footnote';
import { ListGroup } from '@/components/ListGroup';
import { ListGroupItem } from '@/components/ListGroupItem';
import { SectionLabel } from '@/components/SectionLabel';
import { SwitchRow } from '@/components/SwitchRow';
import { SPACING } from '@/constants/theme';
import { useControllerState } from '@/hooks/useControllerState';
import { useControls } from '@/hooks/useControls';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { StackScreenProps } from '@/navigation/routes';
import { getAssignedCircuitIds, listAssignableCircuits } from '@shared/domain/circuits/circuitSettings';
import { findCircuitControl } from '@shared/domain/circuits/control';
import type { Circuit } from '@shared/domain/controllerState';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useStore } from 'zustand';

export function CircuitAssignmentScreen({ route }: StackScreenProps<'CircuitAssignment'>): ReactElement {
  const { role } = route.params;
  const t = useTranslate();
  const { circuitSettings, stores } = useServices();
  const state = useControllerState();
  const controls = useControls();
  const screenPadding = useScreenPadding('form');
  const settings = useStore(stores.circuitSettings);
  const isAutomatic = !getAssignedCircuitIds(settings, role);
  const circuits = state ? listAssignableCircuits(state) : [];
  const selectedIds = controls.find((control) => control.role === role)?.circuitIds ?? [];

  const toggleCircuit = (circuitId: number): void => {
    const otherIds = selectedIds.filter((id) => id !== circuitId);
    circuitSettings.assignCircuits(
      role,
      selectedIds.includes(circuitId) ? otherIds : [...otherIds, circuitId],
    );
  };

  const renderCircuit = ({ item, index }: ListRenderItemInfo<Circuit>): ReactElement => {
    const { controllerId, controllerName, isOn } = item;
    const isSelected = selectedIds.includes(controllerId);
    const control = findCircuitControl(controls, controllerId);
    // A circuit that is a main control shows its own alias here, not that of the role.
    const alias = settings.controls[controllerId]?.alias;
    const otherControl = controls.find(
      (other) => other.role !== null && other.role !== role && other.circuitIds.includes(controllerId),
    );
    const details = [
      alias && controllerName,
      t(isOn ? 'switch.on' : 'switch.off'),
      otherControl && t('circuits:assignment.usedBy', { name: otherControl.name }),
    ];
    return (
      <ListGroupItem index={index} count={circuits.length}>
        <CheckboxRow
          isChecked={isSelected}
          title={alias ?? controllerName}
          subtitle={details.filter(Boolean).join(' · ')}
          leading={<ControlIcon category={control?.category ?? 'generic'} isActive={isSelected} />}
          onToggle={() => toggleCircuit(controllerId)}
        />
      </ListGroupItem>
    );
  };

  return (
    <FlatList
      data={circuits}
      keyExtractor={(circuit) => String(circuit.controllerId)}
      renderItem={renderCircuit}
      contentContainerStyle={screenPadding}
      ListHeaderComponent={
        <View style={styles.header}>
          <Footnote>{t(`circuits:assignment.intro.${role}`)}</Footnote>
          <ListGroup>
            <SwitchRow
              title={t('circuits:assignment.automatic')}
              subtitle={t('circuits:assignment.automaticDetail')}
              isOn={isAutomatic}
              onChange={(isOn) => circuitSettings.assignCircuits(role, isOn ? null : selectedIds)}
            />
          </ListGroup>
          <SectionLabel
            title={t('routes.Circuits')}
            detail={selectedIds.length === 0 ? t('circuits:assignment.noneSelected') : undefined}
          />
        </View>
      }
      ListEmptyComponent={<Banner tone="neutral" icon="info" message={t('circuits:assignment.noCircuits')} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
