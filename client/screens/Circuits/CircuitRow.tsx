import { CATEGORY_TONES, ControlIcon } from '@/components/ControlIcon';
import { ListGroupItem } from '@/components/ListGroupItem';
import { ListRow } from '@/components/ListRow';
import { SPACING } from '@/constants/theme';
import type { NamedControl } from '@/hooks/useControls';
import { useControlSwitch } from '@/hooks/useControlSwitch';
import { useIsLargeText } from '@/hooks/useLayout';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AliasField } from './AliasField';
import { CircuitOptions } from './CircuitOptions';
import { SwitchButton } from './SwitchButton';

export interface CircuitRowProps {
  rowKey: string;
  control: NamedControl;
  index: number;
  rowCount: number;
  isExpanded: boolean;
  unsavedText: string | undefined;
  onToggleExpanded(rowKey: string): void;
  onUnsavedTextChange(rowKey: string, text: string | undefined): void;
}

/** Compares its props by value, because a change to one circuit rebuilds every control. */
export const CircuitRow = memo(function CircuitRow({
  rowKey,
  control,
  index,
  rowCount,
  isExpanded,
  unsavedText,
  onToggleExpanded,
  onUnsavedTextChange,
}: CircuitRowProps): ReactElement {
  const t = useTranslate();
  const isLargeText = useIsLargeText();
  const { watchBridge } = useServices();
  const { isOn, isPending, isDisabled, statusText, toggle } = useControlSwitch(control);
  const isRunning = isOn && !isDisabled;
  const placement = getPlacement(control.showOnDashboard, control.showOnWatch && watchBridge.isSupported);
  const detail =
    control.name === control.controllerName ? statusText : `${control.controllerName} · ${statusText}`;
  const lines = [
    unsavedText !== undefined && !isExpanded ? t('circuits:alias.unsaved') : detail,
    t(`circuits:placement.${placement}`),
  ];

  return (
    <ListGroupItem index={index} count={rowCount}>
      <View style={!isLargeText && styles.header}>
        <View style={!isLargeText && styles.summary}>
          <ListRow
            title={control.name}
            subtitle={lines.join('\n')}
            leading={<ControlIcon category={control.category} isActive={isRunning} isSolid={isRunning} />}
            hasChevron={false}
            onPress={() => onToggleExpanded(rowKey)}
            aria-label={[control.name, ...lines].join(', ')}
            aria-expanded={isExpanded}
            accessibilityHint={t('circuits:row.expandHint')}
          />
        </View>
        <View style={isLargeText ? styles.stackedSwitch : styles.switch}>
          <SwitchButton
            label={control.name}
            isOn={isOn}
            tone={CATEGORY_TONES[control.category]}
            isPending={isPending}
            isDisabled={isDisabled}
            onChange={toggle}
          />
        </View>
      </View>
      {isExpanded && (
        <>
          <View style={styles.aliasField}>
            <AliasField
              control={control}
              unsavedText={unsavedText}
              onUnsavedTextChange={(text) => onUnsavedTextChange(rowKey, text)}
            />
          </View>
          <CircuitOptions
            controlId={control.controlId}
            circuitIds={control.circuitIds}
            role={control.role}
            showOnDashboard={control.showOnDashboard}
            showOnWatch={control.showOnWatch}
          />
        </>
      )}
    </ListGroupItem>
  );
}, isEqual);

function getPlacement(isOnDashboard: boolean, isOnWatch: boolean): 'both' | 'dashboard' | 'watch' | 'none' {
  if (isOnDashboard) {
    return isOnWatch ? 'both' : 'dashboard';
  }
  return isOnWatch ? 'watch' : 'none';
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  switch: { paddingRight: SPACING.lg },
  stackedSwitch: { alignItems: 'flex-end', paddingRight: SPACING.lg, paddingBottom: SPACING.sm },
  aliasField: { paddingHorizontal: SPACING.lg },
});
