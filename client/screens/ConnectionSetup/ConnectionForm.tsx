import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { Grid } from '@/components/Grid';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useAdapterCapability } from '@/hooks/useAdapterCapability';
import { useConfirm } from '@/hooks/useConfirm';
import { useTranslate } from '@/hooks/useTranslate';
import { findSuccess, type ConnectionSettings } from '@/services/setup/testConnection';
import { connectionModeSchema } from '@/stores/configStore';
import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { LocalSection } from './LocalSection';
import { RemoteSection } from './RemoteSection';
import { TestResults } from './TestResults';
import { useConnectionForm } from './useConnectionForm';

interface ConnectionFormProps {
  savedSettings: ConnectionSettings;
  isPasswordUnreadable: boolean;
}

export function ConnectionForm({ savedSettings, isPasswordUnreadable }: ConnectionFormProps): ReactElement {
  const t = useTranslate();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const {
    form,
    test,
    discovery,
    saveStatus,
    isLocalPasswordRequired,
    startTest,
    startSave,
    fillFromAdapter,
  } = useConnectionForm(savedSettings);
  const { value: mode, onChange: setMode } = useController({ control: form.control, name: 'mode' }).field;
  const { isDirty, dirtyFields, errors } = form.formState;
  const savedHasRemoteAccess = useAdapterCapability('hasRemoteAccess');
  const mayBeOtherAdapter = Boolean(dirtyFields.localHost || dirtyFields.systemName);
  const hasRemoteAccess =
    findSuccess(test.results)?.adapter.capabilities.hasRemoteAccess ??
    (mayBeOtherAdapter || savedHasRemoteAccess);

  usePreventRemove(saveStatus === 'storing' || (isDirty && saveStatus !== 'saved'), async ({ data }) => {
    if (saveStatus === 'storing') {
      return;
    }
    // A save that went on behind the question would store what the user discards.
    test.reset();
    const shouldDiscard = await confirm({
      title: t('setup:discard.title'),
      message: t('setup:discard.message'),
      confirmLabel: t('setup:discard.confirm'),
      cancelLabel: t('setup:keepEditing'),
      isDestructive: true,
    });
    if (shouldDiscard) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(() => {
    if (saveStatus === 'saved') {
      navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
    } else if (saveStatus === 'failed' && !navigation.canGoBack()) {
      // The navigator dropped Welcome while the config was set, before the failed write reverted it.
      navigation.reset({
        index: 1,
        routes: [{ name: 'Welcome' }, { name: 'ConnectionSetup', key: routeKey }],
      });
    }
  }, [saveStatus, navigation, routeKey]);

  // The results are below the fields, and the last one can be the reason why Save refused.
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    if (test.results.length > 0) {
      scrollView.current?.scrollToEnd();
    }
  }, [test.results]);

  const isSaving = saveStatus !== 'idle' && saveStatus !== 'failed';
  const buttons = (
    <Grid columnCount={2}>
      <Button
        title={t('setup:test.start')}
        variant="tinted"
        isLoading={test.activePath !== null && !isSaving}
        isDisabled={isSaving}
        onPress={startTest}
      />
      <Button title={t('actions.save')} isLoading={isSaving} onPress={startSave} />
    </Grid>
  );
  return (
    <FormProvider {...form}>
      <Screen ref={scrollView} footer={buttons}>
        <SegmentedControl
          label={t('setup:modes.label')}
          options={connectionModeSchema.options.map((value) => ({ value, label: t(`setup:modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        <Footnote>{t(`setup:modeHints.${mode}`)}</Footnote>
        {isPasswordUnreadable && <Banner tone="heat" icon="key" message={t('setup:password.unreadable')} />}
        {mode !== 'remote' && (
          <LocalSection
            discovery={discovery}
            hasPasswordField={mode === 'local' && (isLocalPasswordRequired || errors.password !== undefined)}
            onSelectAdapter={fillFromAdapter}
          />
        )}
        {mode !== 'local' && <RemoteSection isOptional={mode === 'auto'} />}
        <TestResults
          results={test.results}
          activePath={test.activePath}
          isAddressEdited={Boolean(dirtyFields.localHost)}
        />
        {mode !== 'local' && !hasRemoteAccess && (
          <Banner
            tone="primary"
            icon="info"
            title={t('setup:noRemoteAccess.title')}
            message={t('setup:noRemoteAccess.message')}
          />
        )}
        {saveStatus === 'failed' && (
          <Banner
            tone="danger"
            icon="alert-circle"
            title={t('setup:saveFailure.title')}
            message={t('setup:saveFailure.message')}
            isAnnounced
          />
        )}
      </Screen>
    </FormProvider>
  );
}
