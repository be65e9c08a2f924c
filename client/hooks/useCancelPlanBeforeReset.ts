import { formatPlanMoment } from '@/lib/spaPlanText';
import { useConfirm } from './useConfirm';
import { useControllerTime } from './useControllerTime';
import { useFormatters } from './useFormatters';
import { useServices } from './useServices';
import { useSpaPlan } from './useSpaPlan';
import { useTranslate } from './useTranslate';

/**
 * Returns a function that offers to cancel the spa plan, which the app cannot do after a reset. When the cancellation
 * is not confirmed it asks whether to continue, and resolves with false if the user declines.
 */
export function useCancelPlanBeforeReset(): () => Promise<boolean> {
  const t = useTranslate();
  const formatters = useFormatters();
  const confirm = useConfirm();
  const { spaPlan } = useServices();
  const controllerMs = useControllerTime();
  const current = useSpaPlan();

  return async () => {
    if (!current || current.status === 'missing' || current.status === 'started') {
      return true;
    }
    const when = formatPlanMoment(current.plan.startMs, { controllerMs, formatters, t });
    const shouldCancel =
      current.status === 'discarded' ||
      (await confirm({
        title: t('spaPlan:reset.title'),
        message: t('spaPlan:reset.message', { when }),
        confirmLabel: t('spaPlan:reset.cancelPlan'),
        cancelLabel: t('spaPlan:reset.keepPlan'),
      }));
    if (!shouldCancel || (await spaPlan.cancelPlan())) {
      return true;
    }
    return confirm({
      title: t('spaPlan:card.discarded'),
      message: t('spaPlan:reset.failedMessage', { when }),
      confirmLabel: t('spaPlan:reset.continue'),
      isDestructive: true,
    });
  };
}
