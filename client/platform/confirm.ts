import type { ConfirmOptions } from '@/context/NativeUi';
import { Alert } from 'react-native';

export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      // On Android the back button and a tap outside dismiss the dialog without pressing a button.
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
