import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from 'react-native';
import { openTestSession } from '@dev/testing/open-test-session';
import { renderComponent } from '@dev/testing/render-component';
import { Sheet } from './Sheet';

function SheetWithButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button title="Open" onPress={() => setIsOpen(true)} />
      <Sheet title="Text size" isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

beforeEach(async () => {
  await renderComponent(<SheetWithButton />, await openTestSession());
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
});

it('opens with its title as a heading', () => {
  expect(screen.getByRole('heading', { name: 'Text size' })).toBeOnTheScreen();
});

it('closes on the screen reader’s escape gesture', async () => {
  fireEvent(screen.getByLabelText('Text size'), 'accessibilityEscape');

  await waitFor(() => expect(screen.queryByText('Text size')).not.toBeOnTheScreen());
});
