import { fireEvent, render, screen } from '@testing-library/react-native';
import { Slider } from './Slider';

it.each([
  ['increment', 12, 13],
  ['decrement', 12, 11],
  ['increment', 48, 48],
])('commits a screen reader’s %s from %d as %d', (actionName, value, expectedValue) => {
  const onCommit = jest.fn();
  render(<Slider label="Page" value={value} min={1} max={48} onCommit={onCommit} />);

  fireEvent(screen.getByRole('adjustable', { name: 'Page' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(onCommit).toHaveBeenCalledWith(expectedValue);
});
