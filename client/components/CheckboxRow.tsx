import { useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/lib/haptics';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type RowContentProps } from './ListRow';

interface CheckboxRowProps extends RowContentProps {
  isChecked: boolean;
  onToggle(): void;
}

export function CheckboxRow({ isChecked, onToggle, ...rowProps }: CheckboxRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      trailing={
        <Icon
          name={isChecked ? 'material:check-circle' : 'material:checkbox-blank-circle-outline'}
          size={24}
          color={isChecked ? colors.primary : colors.secondaryText}
        />
      }
      hasChevron={false}
      onPress={() => {
        playSelectionHaptic();
        onToggle();
      }}
      {...rowProps}
    />
  );
}
