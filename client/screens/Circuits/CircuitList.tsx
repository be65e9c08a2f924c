import { ConnectionBanner } from '@/components/ConnectionBanner';
import { ControllerStatePlaceholder } from '@/components/ControllerStatePlaceholder';
import { EmptyState } from '@/components/EmptyState';
import { Footnote } from '@/components/Footnote';
import { KEYBOARD_OFFSET } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SectionLabel } from '@/components/SectionLabel';
import { SPACING } from '@/constants/theme';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { ASSIGNABLE_ROLES } from '@shared/domain/circuits/circuitSettings';
import isEqual from 'fast-deep-equal';
import { memo, use, useCallback, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { CircuitRow, type CircuitRowProps } from './CircuitRow';
import { ControlsContext } from './ControlsContext';
import { UnassignedRoleRow } from './UnassignedRoleRow';

export interface CircuitSection {
  key: 'main' | 'extra';
  /** Row keys: the role of a main control, which outlives a change of its circuits, or else the controlId. */
  data: string[];
}

interface CircuitListProps {
  /** Null before the first state. */
  sections: CircuitSection[] | null;
}

export const CircuitList = memo(function CircuitList({ sections }: CircuitListProps): ReactElement {
  const t = useTranslate();
  const { connection } = useServices();
  const screenPadding = useScreenPadding('form');
  const refreshControl = useRefreshControl(() => connection.refresh());
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  const [unsavedTexts, setUnsavedTexts] = useState<Record<string, string | undefined>>({});

  const toggleExpanded = useCallback(
    (rowKey: string) => setExpandedKey((previousKey) => (previousKey === rowKey ? null : rowKey)),
    [],
  );
  const setUnsavedText = useCallback(
    (rowKey: string, text: string | undefined) =>
      setUnsavedTexts((texts) => (texts[rowKey] === text ? texts : { ...texts, [rowKey]: text })),
    [],
  );

  return (
    <SectionList<string, CircuitSection>
      sections={sections ?? []}
      keyExtractor={(rowKey) => rowKey}
      renderItem={({ item: rowKey, index, section }) => (
        <CircuitItem
          rowKey={rowKey}
          index={index}
          rowCount={section.data.length}
          isExpanded={rowKey === expandedKey}
          unsavedText={unsavedTexts[rowKey]}
          onToggleExpanded={toggleExpanded}
          onUnsavedTextChange={setUnsavedText}
        />
      )}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionLabel title={t(`circuits:sections.${section.key}`)} />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <ScreenTitle title={t('routes.Circuits')} />
          {sections?.length ? <Footnote>{t('circuits:intro')}</Footnote> : null}
          <ConnectionBanner />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          {sections ? (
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
}, isEqual);

function CircuitItem(props: Omit<CircuitRowProps, 'control'>): ReactElement | null {
  const { rowKey, index, rowCount } = props;
  const control = use(ControlsContext).find(({ role, controlId }) => (role ?? controlId) === rowKey);
  if (control) {
    return <CircuitRow {...props} control={control} />;
  }
  const role = ASSIGNABLE_ROLES.find((assignableRole) => assignableRole === rowKey);
  return role ? <UnassignedRoleRow role={role} index={index} rowCount={rowCount} /> : null;
}

function renderScrollComponent(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_OFFSET} />;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  sectionHeader: { paddingVertical: SPACING.md },
  empty: { paddingTop: SPACING.md },
});
