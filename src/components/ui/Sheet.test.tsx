import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { Button } from 'react-native';
import { openTestSession } from '@dev/testing/open-test-session';
import { renderComponent } from '@dev/testing/render-component';
import { pressButton } from '@dev/testing/user-actions';
import { Sheet } from './Sheet';

const onContentMount = jest.fn();

function Content() {
  useEffect(() => {
    onContentMount();
  }, []);
  return null;
}

function SheetWithButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button title="Open" onPress={() => setIsOpen(true)} />
      <Sheet title="Text size" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Content />
      </Sheet>
    </>
  );
}

beforeEach(async () => {
  onContentMount.mockClear();
  await renderComponent(<SheetWithButton />, await openTestSession());
  await pressButton('Open');
});

it('opens with its title as a heading', () => {
  expect(screen.getByRole('heading', { name: 'Text size' })).toBeOnTheScreen();
});

it('closes on the screen reader’s escape gesture', async () => {
  fireEvent(screen.getByLabelText('Text size'), 'accessibilityEscape');

  await waitFor(() => expect(screen.queryByText('Text size')).not.toBeOnTheScreen());
});

it('mounts a new panel when it reopens while closing', () => {
  fireEvent(screen.getByLabelText('Text size'), 'accessibilityEscape');

  fireEvent.press(screen.getByText('Open', { includeHiddenElements: true }));

  expect(onContentMount).toHaveBeenCalledTimes(2);
});
