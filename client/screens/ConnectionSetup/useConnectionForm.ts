import { useServices } from '@/hooks/useServices';
import {
  connectionFormSchema,
  toFormValues,
  type ConnectionFormValues,
  type TextFieldName,
} from '@/services/setup/connectionForm';
import { findFailure, findSuccess, type ConnectionSettings } from '@/services/setup/testConnection';
import { zodResolver } from '@hookform/resolvers/zod';
import { PASSWORD_ERROR_CODES } from '@shared/controller/ControllerError';
import type { DiscoveredAdapter } from '@shared/domain/adapter';
import { parseSystemName } from '@shared/domain/input/systemName';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useConnectionTest, type ConnectionTest } from './useConnectionTest';
import { useDiscovery, type Discovery } from './useDiscovery';
import { useSaveConnection, type SaveStatus } from './useSaveConnection';

interface ConnectionFormState {
  form: UseFormReturn<ConnectionFormValues, unknown, ConnectionSettings>;
  test: ConnectionTest;
  discovery: Discovery;
  saveStatus: SaveStatus;
  /** The adapter has asked for the password on the local path, as it does from another subnet. */
  isLocalPasswordRequired: boolean;
  startTest(): void;
  startSave(): void;
  fillFromAdapter(adapter: DiscoveredAdapter): void;
}

export function useConnectionForm(savedSettings: ConnectionSettings): ConnectionFormState {
  const { setup, stores } = useServices();
  const form = useForm({
    resolver: zodResolver(connectionFormSchema),
    defaultValues: toFormValues(savedSettings),
  });
  const [isLocalPasswordRequired, setIsLocalPasswordRequired] = useState(
    () => stores.config.getState().config?.rejectedPaths.includes('local') ?? false,
  );
  const fillField = (name: TextFieldName, text: string): void =>
    form.setValue(name, text, { shouldDirty: true });

  const test = useConnectionTest((results) => {
    const success = findSuccess(results);
    if (success?.path === 'local') {
      fillField('localPort', String(success.settings.localPort));
      fillField('systemName', success.settings.systemName);
    }
    const localOutcome = findFailure(results, 'local')?.outcome;
    if (PASSWORD_ERROR_CODES.some((code) => code === localOutcome)) {
      setIsLocalPasswordRequired(true);
    }
  });
  const discovery = useDiscovery(savedSettings.mode !== 'remote' && savedSettings.localHost === '');
  const { status: saveStatus, save } = useSaveConnection(test);

  // A result describes the values that were tested, so an edit cancels it. Only user input has the type 'change'.
  const handleEdit = useEffectEvent(() => {
    test.reset();
    if (form.formState.isSubmitted) {
      // An edit can resolve another field's error: Automatic mode needs only one path.
      void form.trigger();
    }
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && handleEdit(),
      }),
    [form],
  );

  const submitForm = (action: (settings: ConnectionSettings) => Promise<unknown>): void =>
    void form.handleSubmit((settings) => {
      Keyboard.dismiss();
      discovery.reset();
      const normalizedValues = toFormValues(settings);
      (['localHost', 'localPort', 'systemName'] as const)
        .filter((name) => normalizedValues[name] !== '')
        .forEach((name) => fillField(name, normalizedValues[name]));
      void action(settings);
    })();

  const fillFromAdapter = ({ host, port, name }: DiscoveredAdapter): void => {
    test.reset();
    discovery.reset();
    fillField('localHost', host);
    fillField('localPort', String(port));
    const systemName = parseSystemName(name ?? '');
    fillField('systemName', systemName.isValid ? systemName.value : '');
    void form.trigger();
  };

  return {
    form,
    test,
    discovery,
    saveStatus,
    isLocalPasswordRequired,
    startTest: () => submitForm((settings) => test.runTest(settings, setup.getSavedAdapter())),
    startSave: () => submitForm(save),
    fillFromAdapter,
  };
}
