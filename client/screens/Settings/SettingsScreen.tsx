import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PickerRow } from '@/components/PickerRow';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { useNavigation } from '@react-navigation/native';
import { languagePreferenceSchema } from '@shared/domain/language';
import { unitPreferenceSchema } from '@shared/domain/temperature';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ControllerGroup } from './ControllerGroup';
import { ForgetControllerButton } from './ForgetControllerButton';

export function SettingsScreen(): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const { locale, stores } = useServices();
  const { units, language } = useStore(stores.preferences);
  return (
    <Screen>
      <ScreenTitle title={t('routes.Settings')} />
      <View style={styles.groups}>
        <ControllerGroup />
        <ListGroup>
          <PickerRow
            icon="thermometer"
            tone="heat"
            title={t('settings:units.label')}
            options={unitPreferenceSchema.options.map((value) => ({
              value,
              label: t(`settings:units.${value}`),
            }))}
            value={units}
            onChange={(value) => locale.setPreferences({ units: value })}
          />
          <PickerRow
            icon="globe"
            tone="primary"
            title={t('settings:language.label')}
            options={languagePreferenceSchema.options.map((value) => ({
              value,
              label: t(`settings:language.${value}`),
            }))}
            value={language}
            onChange={(value) => locale.setPreferences({ language: value })}
          />
          <ListRow
            icon="activity"
            tone="neutral"
            title={t('routes.ConnectionLog')}
            onPress={() => navigation.navigate('ConnectionLog')}
          />
          <ListRow
            icon="file-text"
            tone="neutral"
            title={t('routes.Legal')}
            onPress={() => navigation.navigate('Legal')}
          />
        </ListGroup>
        <ForgetControllerButton />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACING.xl },
});
