import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

export const findButton = (name) => screen.findByRole('button', { name });

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export const pressButton = (name) => pressControl('button', name);
export const pressCheckbox = (name) => pressControl('checkbox', name);
export const selectOption = (name) => pressControl('radio', name);

/** Presses the last button named `name`, because an open sheet is rendered last. */
export async function pressLastButton(name) {
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

/** Presses each button in turn. A sheet's button is the last of those that share a name. */
export async function pressButtons(...names) {
  for (const name of names)
    fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

/** Presses twice before React can render the first press. */
export async function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** `entries` maps the label of each field to its new text. */
export async function fillFields(entries) {
  for (const [label, text] of Object.entries(entries)) {
    await userEvent.paste(await screen.findByLabelText(label), text);
  }
}

/** Refreshes the screen that was mounted last. */
export function pullToRefresh() {
  return act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}
