import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useCurrentMinute } from '@/hooks/useControllerTime';
import type { ServerLinkQuery } from '@/hooks/useServerLink';
import { useTranslate } from '@/hooks/useTranslate';
import type { LocalLink } from '@/stores/watchAccessStore';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWatchSetupHint } from './useWatchSetupHint';

export function WatchRow({ link, query }: { link: LocalLink; query: ServerLinkQuery }): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const nowMs = useCurrentMinute();
  const setupHint = useWatchSetupHint();

  const describeContact = (): string => {
    if (!query.data) {
      return query.isError ? t('watchAccess:watch.contactUnknown') : t('loading');
    }
    const { lastContactAt } = query.data;
    return lastContactAt === null
      ? t('watchAccess:watch.noContact')
      : t('watchAccess:watch.lastContact', { age: formatters.formatAge(nowMs - Date.parse(lastContactAt)) });
  };
  // A relay request proves that the watch has the token, even if its acknowledgement was lost.
  const hasToken = link.isHandedOver || Boolean(query.data?.lastContactAt);
  const renderBadge = (): ReactElement => {
    if (query.data?.isPasswordRejected) {
      return <Badge tone="heat" text={t('watchAccess:watch.attention')} />;
    }
    return hasToken ? (
      <Badge tone="success" text={t('watchAccess:watch.linked')} />
    ) : (
      <Badge tone="light" text={t('watchAccess:watch.waiting')} />
    );
  };

  return (
    <ListRow
      accessible
      icon="watch"
      tone="water"
      title={t('watchAccess:watch.name')}
      subtitle={hasToken ? describeContact() : (setupHint ?? t('watchAccess:watch.awaitingHandover'))}
      detail={<View style={styles.badge}>{renderBadge()}</View>}
    />
  );
}

const styles = StyleSheet.create({
  // Separates the badge from the subtitle when it wraps below it.
  badge: { marginVertical: SPACING.xs },
});
