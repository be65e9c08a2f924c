import { useServices } from '@/hooks/useServices';
import { listPaths } from '@/services/connection/selectPath';
import type { ConnectionSettings, PathResult } from '@/services/setup/testConnection';
import type { AdapterInfo, ConnectionPath } from '@shared/domain/adapter';
import { useEffect, useRef, useState } from 'react';

interface TestState {
  results: PathResult[];
  /** The path that is being tried, or null when no test is running. */
  activePath: ConnectionPath | null;
}

export interface ConnectionTest extends TestState {
  /** Resolves with null when `reset`, a later test or unmounting has cancelled this one. */
  runTest(settings: ConnectionSettings, expectedAdapter: AdapterInfo | null): Promise<PathResult[] | null>;
  /** Cancels a running test and clears the results. */
  reset(): void;
}

const IDLE_STATE: TestState = { results: [], activePath: null };

/** `onResults` receives the results so far after each path. */
export function useConnectionTest(onResults: (results: PathResult[]) => void): ConnectionTest {
  const { setup } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const runningTest = useRef<AbortController | null>(null);
  useEffect(() => () => runningTest.current?.abort(), []);

  const reset = (): void => {
    runningTest.current?.abort();
    setState(IDLE_STATE);
  };
  const runTest: ConnectionTest['runTest'] = async (settings, expectedAdapter) => {
    runningTest.current?.abort();
    runningTest.current = new AbortController();
    const { signal } = runningTest.current;
    const paths = listPaths({ ...settings, adapter: null });
    const onProgress = (results: PathResult[]): void => {
      if (!signal.aborted) {
        setState({ results, activePath: paths[results.length] ?? null });
        onResults(results);
      }
    };
    onProgress([]);
    const results = await setup.testConnection(settings, { expectedAdapter, onProgress, signal });
    if (signal.aborted) {
      return null;
    }
    setState({ results, activePath: null });
    return results;
  };
  return { ...state, runTest, reset };
}
