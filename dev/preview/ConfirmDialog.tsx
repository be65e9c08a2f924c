import { AppText } from '@/components/AppText';
import { RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import type { ConfirmOptions } from '@/context/NativeUi';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

interface ConfirmRequest extends ConfirmOptions {
  resolve(isConfirmed: boolean): void;
}

const queue = createStore<{ requests: ConfirmRequest[] }>(() => ({ requests: [] }));

/** Stands in for Alert.alert, which does nothing in a browser. */
export function confirm(options: ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) =>
    queue.setState(({ requests }) => ({ requests: [...requests, { ...options, resolve }] })),
  );
}

/** Shows the oldest unanswered `confirm` call. */
export function ConfirmDialog(): ReactElement | null {
  const request = useStore(queue, ({ requests }) => requests[0]);
  const { colors } = useTheme();
  if (!request) {
    return null;
  }
  const answerRequest = (isConfirmed: boolean): void => {
    queue.setState(({ requests }) => ({ requests: requests.slice(1) }));
    request.resolve(isConfirmed);
  };
  const renderButton = (label: string, isConfirmed: boolean): ReactElement => (
    <Pressable
      role="button"
      onPress={() => answerRequest(isConfirmed)}
      style={[styles.button, { borderColor: colors.border }]}
    >
      <AppText
        variant={isConfirmed ? 'headline' : 'body'}
        color={isConfirmed && request.isDestructive ? 'danger' : 'primary'}
        isCentered
      >
        {label}
      </AppText>
    </Pressable>
  );
  return (
    <Modal transparent onRequestClose={() => answerRequest(false)}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <View
          role="alertdialog"
          aria-label={request.title}
          style={[styles.dialog, { backgroundColor: colors.surface }]}
        >
          <View style={styles.text}>
            <AppText variant="headline" isCentered>
              {request.title}
            </AppText>
            <AppText variant="secondary" isCentered>
              {request.message}
            </AppText>
          </View>
          {renderButton(request.confirmLabel, true)}
          {renderButton(request.cancelLabel, false)}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: { width: '100%', maxWidth: 300, borderRadius: RADII.card, boxShadow: SHADOWS.floating },
  text: { padding: SPACING.xl, gap: SPACING.sm },
  button: {
    minHeight: SIZES.touchTarget + SPACING.xs,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    outlineWidth: 0,
  },
});
