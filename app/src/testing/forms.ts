import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Replaces the text of each field, given by its label. */
export async function fillFields(textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
    await advanceTime(0);
  }
}

/** Presses the last control with `role` and `name`, which is the one in the topmost sheet. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls[controls.length - 1]!);
  await advanceTime(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}
