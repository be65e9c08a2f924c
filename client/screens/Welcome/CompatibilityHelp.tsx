import { BottomSheet } from '@/components/BottomSheet';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';

const TOPICS = [
  { key: 'controller', icon: 'cpu', tone: 'primary' },
  { key: 'adapter', icon: 'material:router-network', tone: 'water' },
  { key: 'otherSystems', icon: 'help-circle', tone: 'heat' },
] as const;

interface CompatibilityHelpProps {
  isVisible: boolean;
  onClose(): void;
}

export function CompatibilityHelp({ isVisible, onClose }: CompatibilityHelpProps): ReactElement {
  const t = useTranslate();
  return (
    <BottomSheet isVisible={isVisible} title={t('dashboard:help.title')} onClose={onClose}>
      <ListGroup>
        {TOPICS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`dashboard:help.${key}.title`)}
            subtitle={t(`dashboard:help.${key}.message`)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
