import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useAdapterCapability } from '@/hooks/useAdapterCapability';
import { useTranslate } from '@/hooks/useTranslate';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

export function HistoryRow(): ReactElement | null {
  const t = useTranslate();
  const navigation = useNavigation();
  if (!useAdapterCapability('hasHistory')) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        title={t('history:title')}
        icon="material:chart-line"
        tone="primary"
        onPress={() => navigation.navigate('History')}
      />
    </ListGroup>
  );
}
