import { useConfirm } from '@/hooks/useConfirm';
import { useRevokeBeforeReset } from '@/hooks/useRevokeBeforeReset';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { chooseSaveAction } from '@/services/setup/chooseSaveAction';
import { findSuccess, type ConnectionSettings, type PathResult } from '@/services/setup/testConnection';
import { useState } from 'react';
import type { ConnectionTest } from './useConnectionTest';

export type SaveStatus = 'idle' | 'saving' | 'saved' | 'failed';

interface SaveConnection {
  status: SaveStatus;
  /** Tests `settings`, asks the user where the result needs a decision, and stores them. Never rejects. */
  save(settings: ConnectionSettings): Promise<void>;
}

export function useSaveConnection(test: ConnectionTest): SaveConnection {
  const { setup, stores } = useServices();
  const t = useTranslate();
  const confirm = useConfirm();
  const revokeBeforeReset = useRevokeBeforeReset();
  const [status, setStatus] = useState<SaveStatus>('idle');

  const askUser = (question: 'adapterChange' | 'unreachable'): Promise<boolean> =>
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
    if (isAdapterChange && !(await revokeBeforeReset())) {
      return 'idle';
    }
    const { localPort = settings.localPort, adapter = null } = findSuccess(results) ?? {};
    await setup.saveSettings({ ...settings, localPort }, { adapter, isAdapterChange });
    return 'saved';
  };

  const testAndStore = async (
    settings: ConnectionSettings,
    isAdapterChange: boolean,
  ): Promise<SaveStatus> => {
    const expectedAdapterId = isAdapterChange ? null : setup.getSavedAdapterId();
    const results = await test.run(settings, { expectedAdapterId, scope: 'firstConnection' });
    if (!results) {
      return 'idle';
    }
    const { config } = stores.config.getState();
    const isAddressEdited =
      settings.localHost !== config?.localHost || settings.localPort !== config.localPort;
    switch (chooseSaveAction(results, isAddressEdited)) {
      case 'save':
        return storeSettings(settings, results, isAdapterChange);
      case 'confirmAdapterChange':
        return (await askUser('adapterChange')) ? testAndStore(settings, true) : 'idle';
      case 'confirmUnreachable':
        return (await askUser('unreachable')) ? storeSettings(settings, results, isAdapterChange) : 'idle';
      case 'refuse':
        return 'idle';
    }
  };

  const save = async (settings: ConnectionSettings): Promise<void> => {
    setStatus('saving');
    setStatus(await testAndStore(settings, false).catch((): SaveStatus => 'failed'));
  };
  return { status, save };
}
