import type { Tone } from '@/constants/theme';
import type { ReactElement } from 'react';
import { ListRow, type RowContentProps } from './ListRow';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isPending?: boolean;
  switchTone?: Tone;
  'aria-label'?: string;
}

/** A row that is one switch. */
export function SwitchRow({
  isOn,
  onChange,
  isPending = false,
  switchTone,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      aria-busy={isPending}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
      hasChevron={false}
      trailing={
        <SwitchIndicator isOn={isOn} isPending={isPending} isMuted={rowProps.isDisabled} tone={switchTone} />
      }
      {...rowProps}
    />
  );
}
