import { Banner } from '@/components/Banner';
import type { ButtonAction } from '@/components/Button';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';
import { hasErrorCode, ServerError } from '@/services/watchAccess/ServerError';
import type { ReactElement } from 'react';
import { useOpenSetupAction } from './useOpenSetupAction';

interface FailureBannerProps {
  /** Null renders nothing. */
  error: Error | null;
  action?: ButtonAction;
}

export function FailureBanner({ error, action }: FailureBannerProps): ReactElement | null {
  const t = useTranslate();
  const formatters = useFormatters();
  const openSetupAction = useOpenSetupAction();
  if (!error) {
    return null;
  }

  const describeServerError = ({ code, retryAfterSeconds }: ServerError): string => {
    switch (code) {
      case 'rateLimited': {
        const duration = formatters.formatDuration(Math.ceil((retryAfterSeconds ?? 1) / 60));
        return t('watchAccess:failures.rateLimited', { duration });
      }
      case 'unsupportedSystem':
        return t('errors:unsupportedSystem');
      case 'serverUnreachable':
      case 'mailUnavailable':
      case 'passwordRejected':
      case 'remoteNotConfigured':
      case 'adapterMismatch':
      case 'adapterUnreachable':
        return t(`watchAccess:failures.${code}`);
      default:
        return t('watchAccess:failures.unexpected');
    }
  };
  const isCausedBySetup = hasErrorCode(error, 'passwordRejected', 'remoteNotConfigured', 'adapterMismatch');
  return (
    <Banner
      icon={hasErrorCode(error, 'serverUnreachable') ? 'cloud-off' : 'alert-circle'}
      tone="heat"
      message={
        error instanceof ServerError ? describeServerError(error) : t('watchAccess:failures.unexpected')
      }
      action={isCausedBySetup ? openSetupAction : action}
      isAnnounced
    />
  );
}
