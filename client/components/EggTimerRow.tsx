import { useCanControl } from '@/hooks/useConnection';
import { useEggTimer, useEggTimerRecord } from '@/hooks/useEggTimer';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { formatEggTimer, listEggTimerChoices } from '@/lib/eggTimerText';
import { getPendingEggTimer } from '@/stores/eggTimerRecords';
import type { ReactElement } from 'react';
import type { RowContentProps } from './ListRow';
import { PickerRow } from './PickerRow';

interface EggTimerRowProps extends Partial<
  Pick<RowContentProps, 'title' | 'titleVariant' | 'icon' | 'tone'>
> {
  circuitId: number;
}

/** "Turns off after": shows the circuit's egg timer, and writes the one that the user picks. */
export function EggTimerRow({ circuitId, ...rowProps }: EggTimerRowProps): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const { commands } = useServices();
  const canControl = useCanControl();
  const eggTimer = useEggTimer(circuitId);
  const pendingEggTimer = getPendingEggTimer(useEggTimerRecord(circuitId));
  return (
    <PickerRow
      title={t('warmUp:eggTimer.title')}
      subtitle={pendingEggTimer === null ? undefined : t('warmUp:eggTimer.saving')}
      appearance="pill"
      options={listEggTimerChoices(eggTimer).map((value) => ({
        value,
        label: formatEggTimer(value, formatters, t),
      }))}
      value={pendingEggTimer ?? eggTimer}
      placeholder={t('warmUp:eggTimer.unknown')}
      onChange={(value) => void commands.sendOperation({ type: 'setEggTimer', circuitId, eggTimer: value })}
      isDisabled={!canControl}
      {...rowProps}
    />
  );
}
