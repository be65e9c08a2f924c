import { ListGroupItem } from '@/components/ListGroupItem';
import { ListRow } from '@/components/ListRow';
import { useTranslate } from '@/hooks/useTranslate';
import { useNavigation } from '@react-navigation/native';
import type { AssignableRole } from '@shared/domain/circuits/circuitSettings';
import type { ReactElement } from 'react';

interface UnassignedRoleRowProps {
  role: AssignableRole;
  index: number;
  rowCount: number;
}

export function UnassignedRoleRow({ role, index, rowCount }: UnassignedRoleRowProps): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  return (
    <ListGroupItem index={index} count={rowCount}>
      <ListRow
        icon="plus"
        tone="primary"
        title={t(`controls.${role}`)}
        subtitle={t('circuits:row.unassigned')}
        onPress={() => navigation.navigate('CircuitAssignment', { role })}
      />
    </ListGroupItem>
  );
}
