import type { ButtonAction } from '@/components/Button';
import type { ConfirmOptions } from '@/context/NativeUi';
import { useConfirm } from '@/hooks/useConfirm';
import { useMutation } from '@tanstack/react-query';

interface ConfirmedMutation {
  /** Its title is `confirmation.confirmLabel`. */
  action: ButtonAction;
  error: Error | null;
}

/** A button's request, which is made only after the user confirms it. */
export function useConfirmedMutation(
  confirmation: Omit<ConfirmOptions, 'cancelLabel'>,
  mutationFn: () => Promise<unknown>,
): ConfirmedMutation {
  const confirm = useConfirm();
  const { mutate, isPending, error } = useMutation({ mutationFn });
  const confirmAndMutate = async (): Promise<void> => {
    if (await confirm(confirmation)) {
      mutate();
    }
  };
  return {
    action: {
      title: confirmation.confirmLabel,
      isLoading: isPending,
      onPress: () => void confirmAndMutate(),
    },
    error,
  };
}
