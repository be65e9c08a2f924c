import { addLogEntry } from '@/stores/connectionLogStore';
import { createStore } from 'zustand/vanilla';

it('keeps the latest 200 attempts, newest first', () => {
  const store = createStore(() => ({ entries: [] }));

  for (let startedAt = 1; startedAt <= 205; startedAt += 1) {
    addLogEntry(store, { startedAt, path: 'local', durationMs: 10, result: 'connected' });
  }

  const startTimes = store.getState().entries.map((entry) => entry.startedAt);
  expect(startTimes).toEqual(Array.from({ length: 200 }, (_, index) => 205 - index));
});
