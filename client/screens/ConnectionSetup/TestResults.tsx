import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Spinner } from '@/components/Spinner';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslate } from '@/hooks/useTranslate';
import { findFailure, findSuccess, type PathResult } from '@/services/setup/testConnection';
import type { ConnectionPath } from '@shared/domain/adapter';
import type { ReactElement } from 'react';
import { ResultBanner } from './ResultBanner';

interface TestResultsProps {
  results: PathResult[];
  activePath: ConnectionPath | null;
  isAddressEdited: boolean;
}

export function TestResults({ results, activePath, isAddressEdited }: TestResultsProps): ReactElement {
  const t = useTranslate();
  const progressText = activePath && t(`setup:test.progress.${activePath}`);
  useAnnouncement(results.length === 0 ? progressText : null);
  // With another adapter at the address, a failure of the previous system name is no news.
  const localFailure = findFailure(results, 'local');
  const isAdapterChange = localFailure?.outcome === 'adapterMismatch' && !findSuccess(results);
  return (
    <>
      {(isAdapterChange ? [localFailure] : results).map((result) => (
        <ResultBanner
          key={result.path}
          result={result}
          isAddressEdited={isAddressEdited}
          hasOtherConnection={findSuccess(results.filter((other) => other !== result)) !== undefined}
        />
      ))}
      {progressText && (
        <ListGroup>
          <ListRow title={progressText} titleVariant="body" leading={<Spinner />} />
        </ListGroup>
      )}
    </>
  );
}
