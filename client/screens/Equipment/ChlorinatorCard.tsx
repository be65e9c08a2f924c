import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Stepper } from '@/components/Stepper';
import { usePendingWrite } from '@/hooks/usePendingWrite';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { stepOutputPercent, type ChlorinatorReading } from '@shared/domain/equipment/chlorinator';
import type { ReactElement } from 'react';
import { LevelRow } from './LevelRow';
import { SuperChlorinationRow } from './SuperChlorinationRow';

const OUTPUT_NAMES = ['poolOutputPercent', 'spaOutputPercent'] as const;

export function ChlorinatorCard({ chlorinator }: { chlorinator: ChlorinatorReading }): ReactElement {
  const t = useTranslate();
  const { equipment } = useServices();
  const pendingWrite = usePendingWrite('setChlorinator');
  const pendingChange = pendingWrite?.type === 'setChlorinator' ? pendingWrite.change : {};

  const renderOutputRow = (name: (typeof OUTPUT_NAMES)[number]): ReactElement | null => {
    const percent = pendingChange[name] ?? chlorinator[name];
    if (percent === null) {
      return null;
    }
    const label = t(`equipment:chlorinator.${name}`);
    return (
      <ListRow
        key={name}
        title={label}
        detail={
          <Stepper
            label={label}
            valueText={t('equipment:percent', { percent })}
            caption={name in pendingChange ? t('equipment:sending') : undefined}
            canDecrease={stepOutputPercent(percent, -1) !== null}
            canIncrease={stepOutputPercent(percent, 1) !== null}
            onStep={(direction) =>
              void equipment.changeChlorinator({ [name]: stepOutputPercent(percent, direction) ?? percent })
            }
          />
        }
      />
    );
  };

  return (
    <ListGroup>
      {chlorinator.saltPpm === null ? null : <LevelRow quantity="saltPpm" value={chlorinator.saltPpm} />}
      {OUTPUT_NAMES.map(renderOutputRow)}
      {chlorinator.isSuperChlorinating === null ? null : (
        <SuperChlorinationRow
          chlorinator={chlorinator}
          isPending={'superChlorinationHours' in pendingChange}
        />
      )}
    </ListGroup>
  );
}
