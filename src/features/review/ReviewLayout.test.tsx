import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { registerCleanup } from '@dev/testing/cleanup';
import { mockOpenKeyboard } from '@dev/testing/keyboard';
import { createReviewFixture, fireImageGesture } from '@dev/testing/review-fixtures';
import { ReviewPanel } from './ReviewPanel';

it('ends the image above the keyboard and the comment field', async () => {
  mockOpenKeyboard(300);
  const { renderReview, submitWork } = createReviewFixture();
  await renderReview(submitWork());
  await fireImageGesture('tap', [{ x: 100, y: 290 }]);

  fireEvent(await screen.findByText('Cancel'), 'layout', {
    nativeEvent: { layout: { height: 110 } },
  });

  expect(screen.UNSAFE_getByType(ReviewPanel).parent).toHaveStyle({ height: 410 });
});

it('leaves only the pen tool on Android’s back gesture', async () => {
  const { renderReview, submitWork } = createReviewFixture();
  await renderReview(submitWork());
  const penButton = await screen.findByRole('radio', { name: 'Draw a line' });
  registerCleanup(jest.replaceProperty(Platform, 'OS', 'android').restore);
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  fireEvent.press(penButton);

  const [, handleBackPress] = addListener.mock.lastCall;
  await act(async () => handleBackPress());

  expect(penButton).not.toBeChecked();
});
