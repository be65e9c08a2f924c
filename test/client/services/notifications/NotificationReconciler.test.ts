import { NotificationReconciler } from '@/services/notifications/NotificationReconciler';
import { createStore } from 'zustand/vanilla';
import { RecordingNotifier } from '../../../support/RecordingNotifier';

const buildNotification = (id, changes = {}) => ({
  id,
  title: 'Title',
  body: 'Body',
  fireAt: 60_000,
  ...changes,
});

function createReconciler() {
  const notifier = new RecordingNotifier();
  const listExpected = jest.fn(() => []);
  const statusStore = createStore(() => ({ hasFailed: false }));
  const reconciler = new NotificationReconciler(notifier, 'own.', listExpected, statusStore);
  const reconcileWith = (...expected) => {
    listExpected.mockReturnValue(expected);
    return reconciler.reconcile();
  };
  return { notifier, reconciler, reconcileWith, statusStore };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it('sends only the differences to the notifier', async () => {
  const { notifier, reconcileWith } = createReconciler();
  await reconcileWith(...['own.kept', 'own.changed', 'own.removed'].map((id) => buildNotification(id)));
  const changed = buildNotification('own.changed', { title: 'Titre' });

  await reconcileWith(buildNotification('own.kept'), changed);

  expect(notifier.scheduleCalls.slice(3)).toEqual([changed]);
  expect(notifier.cancelCalls).toEqual(['own.removed']);
});

it('never cancels a notification with another prefix', async () => {
  const { notifier, reconciler, reconcileWith } = createReconciler();
  await notifier.schedule(buildNotification('other.1'));

  await reconcileWith();
  await reconciler.cancelAll();

  expect(notifier.cancelCalls).toEqual([]);
});

it('leaves a notification that is due and not yet delivered', async () => {
  const { notifier, reconcileWith } = createReconciler();
  await reconcileWith(buildNotification('own.1'));
  jest.setSystemTime(61_000);

  await reconcileWith();

  expect(notifier.cancelCalls).toEqual([]);
});

it('applies a change that is requested during a slow update after that update', async () => {
  const { notifier, reconcileWith } = createReconciler();
  jest
    .spyOn(notifier, 'listScheduled')
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(() => resolve([]), 1_000)));
  void reconcileWith(buildNotification('own.1'));
  await jest.advanceTimersByTimeAsync(0);

  void reconcileWith();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(notifier.cancelCalls).toEqual(['own.1']);
});

it('reports a failure and repeats the update at the next call', async () => {
  const { notifier, reconciler, reconcileWith, statusStore } = createReconciler();
  jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));
  await reconcileWith(buildNotification('own.1'));
  expect(statusStore.getState().hasFailed).toBe(true);

  await reconciler.reconcile();

  expect(await notifier.listScheduled()).toHaveLength(1);
  expect(statusStore.getState().hasFailed).toBe(false);
});
