import { Badge } from '@/components/Badge';
import { useConnection } from '@/hooks/useConnection';
import { useTranslate } from '@/hooks/useTranslate';
import type { ConnectionState } from '@/stores/connectionStore';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const APPEARANCES = {
  local: { tone: 'success', hasDot: true },
  remote: { tone: 'primary', hasDot: true },
  connecting: { tone: 'neutral', icon: 'loader' },
  offline: { tone: 'neutral', icon: 'cloud-off' },
} as const;

export function ConnectionBadge(): ReactElement {
  const t = useTranslate();
  const badgeState = useConnection(selectBadgeState);
  const text = t(`connection.${badgeState}`);
  return (
    <View accessible role="status" aria-label={t('connection.badgeLabel', { status: text })}>
      <Badge text={text} {...APPEARANCES[badgeState]} />
    </View>
  );
}

function selectBadgeState({ status }: ConnectionState): keyof typeof APPEARANCES {
  if (status.phase === 'connected') {
    return status.path;
  }
  return status.phase === 'offline' ? 'offline' : 'connecting';
}
