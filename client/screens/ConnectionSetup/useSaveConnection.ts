import { useCancelPlanBeforeReset } from '@/hooks/useCancelPlanBeforeReset';
import { useConfirm } from '@/hooks/useConfirm';
import { useRevokeBeforeReset } from '@/hooks/useRevokeBeforeReset';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { chooseSaveAction, type SaveQuestion } from '@/services/setup/chooseSaveAction';
import { findSuccess, type ConnectionSettings, type PathResult } from '@/services/setup/testConnection';
import type { ControllerConfig } from '@/stores/configStore';
import { useState } from 'react';
import type { ConnectionTest } from './useConnectionTest';
import { useOfferRevocation } from './useOfferRevocation';

/** 'testing' includes the questions, and ends when the test is reset. 'storing' cannot be cancelled. */
export type SaveStatus = 'idle' | 'testing' | 'storing' | 'saved' | 'failed';

interface SaveConnection {
  status: SaveStatus;
  /** Tests `settings`, asks the user where the result needs a decision, and stores them. Never rejects. */
  save(settings: ConnectionSettings): Promise<void>;
}

export function useSaveConnection(test: ConnectionTest): SaveConnection {
  const { setup, stores } = useServices();
  const t = useTranslate();
  const confirm = useConfirm();
  const cancelPlanBeforeReset = useCancelPlanBeforeReset();
  const revokeBeforeReset = useRevokeBeforeReset();
  const offerRevocation = useOfferRevocation();
  const [status, setStatus] = useState<SaveStatus>('idle');

  const askUser = (question: SaveQuestion): Promise<boolean> =>
    confirm({
      title: t(`setup:${question}.title`),
      message: t(`setup:${question}.message`),
      confirmLabel: t(`setup:${question}.confirm`),
      cancelLabel: t('setup:keepEditing'),
      isDestructive: question === 'adapterChange',
    });

  const storeSettings = async (
    settings: ConnectionSettings,
    results: PathResult[],
    isAdapterChange: boolean,
  ): Promise<SaveStatus> => {
    setStatus('storing');
    if (isAdapterChange && !((await cancelPlanBeforeReset()) && (await revokeBeforeReset()))) {
      return 'idle';
    }
    const success = findSuccess(results);
    const savedSettings = success?.settings ?? settings;
    const isRemoteLoginRemoved = removesRemoteLogin(savedSettings, results, stores.config.getState().config);
    await setup.saveSettings(savedSettings, { adapter: success?.adapter ?? null, isAdapterChange });
    if (isRemoteLoginRemoved && !isAdapterChange) {
      await offerRevocation();
    }
    return 'saved';
  };

  const testAndStore = async (
    settings: ConnectionSettings,
    isAdapterChange: boolean,
  ): Promise<SaveStatus> => {
    const results = await test.runTest(settings, isAdapterChange ? null : setup.getSavedAdapter());
    if (!results) {
      return 'idle';
    }
    const { config } = stores.config.getState();
    const isAddressEdited =
      settings.localHost !== config?.localHost || settings.localPort !== config.localPort;
    const action = chooseSaveAction(results, isAddressEdited);
    switch (action) {
      case 'save':
        return storeSettings(settings, results, isAdapterChange);
      case 'adapterChange':
        return (await askUser(action)) ? testAndStore(settings, true) : 'idle';
      case 'unreachable':
      case 'remoteUnchecked':
        return (await askUser(action)) ? storeSettings(settings, results, isAdapterChange) : 'idle';
      case 'refuse':
        return 'idle';
    }
  };

  const save = async (settings: ConnectionSettings): Promise<void> => {
    setStatus('testing');
    setStatus(await testAndStore(settings, false).catch((): SaveStatus => 'failed'));
  };
  return { status, save };
}

/** An empty password is still a login when `results` show that the adapter accepts it remotely. */
function removesRemoteLogin(
  { systemName, password }: ConnectionSettings,
  results: PathResult[],
  savedConfig: ControllerConfig | null,
): boolean {
  if (
    !savedConfig?.systemName ||
    results.some(({ path, outcome }) => path === 'remote' && outcome === 'connected')
  ) {
    return false;
  }
  return systemName === '' || (password === '' && savedConfig.hasRemotePassword);
}
