import { ControlIcon } from '@/components/ControlIcon';
import { Icon } from '@/components/Icon';
import { ListGroupItem } from '@/components/ListGroupItem';
import { ListRow } from '@/components/ListRow';
import { SwitchButton } from './SwitchButton';
import { SPACING } from '@/constants/theme';
import type { NamedControl } from '@/hooks/useControls';
import { useControlSwitch } from '@/hooks/useControlSwitch';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AliasField } from './AliasField';
import { CircuitOptions } from './CircuitOptions';

const VISIBILITY_ICON_SIZE = 16;

interface CircuitRowProps {
  control: NamedControl;
  index: number;
  rowCount: number;
  isExpanded: boolean;
  unsavedText: string | undefined;
  onToggleExpanded(key: string): void;
  onUnsavedTextChange(controlId: string, text: string | undefined): void;
}

/** Compares its props by value, because a change to one circuit rebuilds every control. */
export const CircuitRow = memo(function CircuitRow({
  control,
  index,
  rowCount,
  isExpanded,
  unsavedText,
  onToggleExpanded,
  onUnsavedTextChange,
}: CircuitRowProps): ReactElement {
  const t = useTranslate();
  const { colors } = useTheme();
  const { watchBridge } = useServices();
  const { isOn, isPending, isDisabled, statusText, toggle } = useControlSwitch(control);
  const isOnWatch = control.showOnWatch && watchBridge.isSupported;
  const detail =
    control.name === control.controllerName ? statusText : `${control.controllerName} · ${statusText}`;
  const subtitle = unsavedText !== undefined && !isExpanded ? t('circuits:alias.unsaved') : detail;
  const labelParts = [
    control.name,
    subtitle,
    control.showOnDashboard && t('circuits:row.onDashboard'),
    isOnWatch && t('circuits:row.onWatch'),
  ];
  const visibilityIcons = (
    <View style={styles.visibilityIcons}>
      {control.showOnDashboard && (
        <Icon name="home" size={VISIBILITY_ICON_SIZE} color={colors.secondaryText} />
      )}
      {isOnWatch && <Icon name="watch" size={VISIBILITY_ICON_SIZE} color={colors.secondaryText} />}
    </View>
  );

  return (
    <ListGroupItem index={index} count={rowCount}>
      <View style={styles.header}>
        <View style={styles.summary}>
          <ListRow
            title={control.name}
            subtitle={subtitle}
            leading={<ControlIcon category={control.category} isActive={isOn && !isDisabled} />}
            trailing={isExpanded ? undefined : visibilityIcons}
            hasChevron={!isExpanded}
            onPress={() => onToggleExpanded(control.role ?? control.controlId)}
            aria-label={labelParts.filter(Boolean).join(', ')}
            aria-expanded={isExpanded}
            accessibilityHint={t('circuits:row.expandHint')}
          />
        </View>
        {isExpanded && (
          <View style={styles.switch}>
            <SwitchButton
              label={control.name}
              isOn={isOn}
              isPending={isPending}
              isDisabled={isDisabled}
              onChange={toggle}
            />
          </View>
        )}
      </View>
      {isExpanded && (
        <>
          <View style={styles.aliasField}>
            <AliasField
              control={control}
              unsavedText={unsavedText}
              onUnsavedTextChange={onUnsavedTextChange}
            />
          </View>
          <CircuitOptions control={control} />
        </>
      )}
    </ListGroupItem>
  );
}, isEqual);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  switch: { paddingRight: SPACING.lg },
  visibilityIcons: { flexDirection: 'row', gap: SPACING.sm },
  aliasField: { paddingHorizontal: SPACING.lg },
});
