import { screen, within } from '@testing-library/react-native';
import { Animated, ScrollView } from 'react-native';
import { openScreen } from '../navigation';
import { createTestInstitute } from './institute';
import { launchApp } from './launch-app';

let eventSpy, studentName;

beforeEach(async () => {
  eventSpy = jest.spyOn(Animated, 'event');
  const { api, users, courseId } = createTestInstitute();
  studentName = users.student.fullName;
  await launchApp(api, users.staff);
  await openScreen('Gradebook', { courseId });
  await screen.findByText(studentName);
});

const listAncestors = (type, text) =>
  screen.UNSAFE_getAllByType(type).filter((element) => within(element).queryByText(text));

it('offsets a name by the horizontal scroll, with the native driver', () => {
  const [[{ nativeEvent }], { useNativeDriver }] = eventSpy.mock.calls.findLast(
    ([[mapping]]) => mapping.nativeEvent.contentOffset?.x,
  );
  const [{ translateX }] = listAncestors(Animated.View, studentName).at(-1).props.style.transform;

  expect(useNativeDriver).toBe(true);
  expect(translateX).toBe(nativeEvent.contentOffset.x);
});

it('keeps the header out of every vertical scroll view', () => {
  expect(listAncestors(ScrollView, 'Student').map(({ props }) => props.horizontal)).toEqual([true]);
});
