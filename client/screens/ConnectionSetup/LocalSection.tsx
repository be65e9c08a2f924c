import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { LocalNetworkBanner } from '@/components/LocalNetworkBanner';
import { SectionLabel } from '@/components/SectionLabel';
import { Spinner } from '@/components/Spinner';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import type { DiscoveredAdapter } from '@shared/domain/adapter';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormField } from './FormField';
import { PasswordField } from './PasswordField';
import type { Discovery } from './useDiscovery';

interface LocalSectionProps {
  discovery: Discovery;
  hasPasswordField: boolean;
  onSelectAdapter(adapter: DiscoveredAdapter): void;
}

export function LocalSection({
  discovery,
  hasPasswordField,
  onSelectAdapter,
}: LocalSectionProps): ReactElement {
  const t = useTranslate();
  const { colors } = useTheme();
  const { phase, adapters, search } = discovery;
  const isSearching = phase === 'searching';
  useAnnouncement(adapters.length > 0 ? t('setup:discovery.found', { count: adapters.length }) : null);
  return (
    <>
      <SectionLabel title={t('setup:sections.local')} />
      <ListGroup>
        <AddressFields />
        {hasPasswordField && <PasswordField />}
        <ListRow
          title={t('setup:discovery.find')}
          value={isSearching ? t('setup:discovery.searching') : undefined}
          aria-label={t('setup:discovery.find')}
          titleColor="primary"
          leading={isSearching ? <Spinner /> : <Icon name="search" color={colors.primary} />}
          hasChevron={false}
          aria-busy={isSearching}
          onPress={() => void search()}
        />
        {adapters.map((adapter) => (
          <ListRow
            key={`${adapter.host}:${adapter.port}`}
            icon="material:router-wireless"
            title={adapter.name ?? t('setup:discovery.unnamed')}
            subtitle={`${adapter.host}:${adapter.port}`}
            onPress={() => onSelectAdapter(adapter)}
          />
        ))}
      </ListGroup>
      {phase === 'denied' && <LocalNetworkBanner />}
      {phase === 'finished' && adapters.length === 0 && (
        <Banner
          tone="heat"
          icon="wifi-off"
          title={t('setup:discovery.noneTitle')}
          message={t('setup:discovery.noneMessage')}
          isAnnounced
        />
      )}
    </>
  );
}

function AddressFields(): ReactElement {
  const t = useTranslate();
  const { colors } = useTheme();
  const isStacked = useIsLargeText();
  const { errors } = useFormState({ name: 'localPort' });
  const portStyle = [styles.portBeside, errors.localPort && styles.portWithError];
  return (
    <View style={!isStacked && styles.row}>
      <FormField
        name="localHost"
        placeholder={t('setup:example', { value: '192.168.1.42' })}
        keyboardType="numbers-and-punctuation"
        containerStyle={!isStacked && styles.address}
      />
      <FormField
        name="localPort"
        placeholder="80"
        keyboardType="number-pad"
        containerStyle={[isStacked ? styles.portBelow : portStyle, { borderColor: colors.border }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  address: { flex: 1 },
  portBeside: { width: 88, borderLeftWidth: 1 },
  portWithError: { width: 128 },
  portBelow: { borderTopWidth: 1 },
});
