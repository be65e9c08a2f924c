import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

/** Android 14, the first version that withholds SCHEDULE_EXACT_ALARM from a new install. */
const MIN_API_LEVEL = 34;

/** Opens Android's "Alarms & reminders" settings. It stays after a grant, which expo-notifications cannot report. */
export function ExactAlarmRow(): ReactElement | null {
  const t = useTranslate();
  if (Platform.OS !== 'android' || Platform.Version < MIN_API_LEVEL) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="material:alarm"
        tone="primary"
        title={t('settings:exactAlarms.title')}
        subtitle={t('settings:exactAlarms.message')}
        onPress={() => void Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')}
      />
    </ListGroup>
  );
}
