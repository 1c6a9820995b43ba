import { fireEvent, screen } from '@testing-library/react-native';

/** Presses each button in turn. A sheet's button is the last of those that share a name. */
export async function pressButtons(...names) {
  for (const name of names)
    fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}
