import { fireEvent, screen } from '@testing-library/react-native';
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
