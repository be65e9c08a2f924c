import { fireEvent, screen, type userEvent } from '@testing-library/react-native';
import { advanceTimers, type renderApp } from './renderApp';

/** Presses the button `name`, then advances the fake timers by `durationMs`. */
export async function pressButton(
  user: ReturnType<typeof userEvent.setup>,
  name: string | RegExp,
  durationMs = 0,
) {
  await user.press(screen.getByRole('button', { name }));
  await advanceTimers(durationMs);
}

/** Replaces the text of the field `label`. */
export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers(0);
}

/** `text` is "19:00" or "2026-07-10". */
export async function pickDateTime(app: Awaited<ReturnType<typeof renderApp>>, title: string, text: string) {
  await pressButton(app.user, new RegExp(`^${title},`));
  await app.nativeUi.answerPicker(text);
}
