import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';

const SUPPORTED_SYSTEMS = ['Pentair EasyTouch', 'Pentair IntelliTouch'];

export function CompatibilityList(): ReactElement {
  const t = useTranslate();
  return (
    <>
      <SectionLabel title={t('dashboard:welcome.worksWith')} />
      <ListGroup>
        {SUPPORTED_SYSTEMS.map((name) => (
          <ListRow
            key={name}
            icon="check"
            tone="success"
            title={name}
            subtitle={t('dashboard:welcome.needsAdapter')}
          />
        ))}
        <ListRow
          icon="x"
          title={t('dashboard:welcome.notSupported')}
          subtitle={t('dashboard:welcome.unsupportedSystems')}
        />
      </ListGroup>
    </>
  );
}
