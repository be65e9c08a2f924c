import { ConnectionBanner } from '@/components/ConnectionBanner';
import { ControllerStatePlaceholder } from '@/components/ControllerStatePlaceholder';
import { EmptyState } from '@/components/EmptyState';
import { KEYBOARD_OFFSET } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SectionLabel } from '@/components/SectionLabel';
import { SPACING } from '@/constants/theme';
import { useControllerState } from '@/hooks/useControllerState';
import { useControls, type NamedControl } from '@/hooks/useControls';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { listAssignableRoles, type AssignableRole } from '@shared/domain/circuits/circuitSettings';
import type { ControllerState } from '@shared/domain/controllerState';
import { useCallback, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { CircuitRow } from './CircuitRow';
import { UnassignedRoleRow } from './UnassignedRoleRow';

/** A role stands for a main control that has no circuit. */
type CircuitItem = NamedControl | AssignableRole;

interface CircuitSection {
  key: 'main' | 'extra';
  data: CircuitItem[];
}

export function CircuitsScreen(): ReactElement {
  const t = useTranslate();
  const { connection } = useServices();
  const state = useControllerState();
  const controls = useControls();
  const screenPadding = useScreenPadding('form');
  const refreshControl = useRefreshControl(() => connection.refresh());
  // A main control's key is its role, because a reassignment changes its controlId.
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  const [unsavedTexts, setUnsavedTexts] = useState<Record<string, string | undefined>>({});

  const toggleExpanded = useCallback(
    (key: string) => setExpandedKey((previousKey) => (previousKey === key ? null : key)),
    [],
  );
  const setUnsavedText = useCallback(
    (controlId: string, text: string | undefined) =>
      setUnsavedTexts((texts) => ({ ...texts, [controlId]: text })),
    [],
  );

  return (
    <SectionList<CircuitItem, CircuitSection>
      sections={state && controls.length > 0 ? buildSections(state, controls) : []}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.controlId)}
      renderItem={({ item, index, section }) =>
        typeof item === 'string' ? (
          <UnassignedRoleRow role={item} index={index} rowCount={section.data.length} />
        ) : (
          <CircuitRow
            control={item}
            index={index}
            rowCount={section.data.length}
            isExpanded={(item.role ?? item.controlId) === expandedKey}
            unsavedText={unsavedTexts[item.controlId]}
            onToggleExpanded={toggleExpanded}
            onUnsavedTextChange={setUnsavedText}
          />
        )
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionLabel title={t(`circuits:sections.${section.key}`)} />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <ScreenTitle title={t('routes.Circuits')} />
          <ConnectionBanner />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          {state ? (
            <EmptyState
              icon="toggle-left"
              title={t('circuits:empty.title')}
              message={t('circuits:empty.message')}
            />
          ) : (
            <ControllerStatePlaceholder
              rowCount={6}
              title={t('circuits:unavailable.title')}
              message={t('circuits:unavailable.message')}
            />
          )}
        </View>
      }
      contentContainerStyle={screenPadding}
      refreshControl={refreshControl}
      renderScrollComponent={renderScrollComponent}
      initialNumToRender={16}
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled={false}
      // On Android, clipping a row that scrolls out of view takes the focus from its text field.
      removeClippedSubviews={false}
    />
  );
}

function buildSections(state: ControllerState, controls: NamedControl[]): CircuitSection[] {
  const mainControls = controls.filter((control) => control.role !== null);
  const unassignedRoles = listAssignableRoles(state).filter(
    (role) => !mainControls.some((control) => control.role === role),
  );
  const sections: CircuitSection[] = [
    { key: 'main', data: [...mainControls, ...unassignedRoles] },
    { key: 'extra', data: controls.filter((control) => control.role === null) },
  ];
  return sections.filter((section) => section.data.length > 0);
}

function renderScrollComponent(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_OFFSET} />;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  sectionHeader: { paddingVertical: SPACING.md },
  empty: { paddingTop: SPACING.md },
});
