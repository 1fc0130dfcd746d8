import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { FieldScrollView } from '../../src/components/FieldScrollView';

const VIEWPORT_HEIGHT = 300;
const { getInnerViewRef, scrollTo } = ScrollView.prototype;

/** Opens the keyboard on a field at `top`, and returns its frame, which the test can change. */
async function focusField(top) {
  const frame = { top, height: 46 };
  getInnerViewRef.mockReturnValue({});
  scrollTo.mockClear();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onMeasure) => onMeasure(0, frame.top, 200, frame.height),
  });
  await render(<FieldScrollView testID="form" />);
  await fireEvent(screen.getByTestId('form'), 'layout', {
    nativeEvent: { layout: { height: VIEWPORT_HEIGHT } },
  });
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} }));
  return frame;
}

test('the keyboard scrolls a covered field into view', async () => {
  await focusField(500);

  expect(scrollTo).toHaveBeenCalledWith({ y: 274 });
});

test('the keyboard does not move a visible field', async () => {
  await focusField(100);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('a field that grows past the edge is scrolled into view', async () => {
  const frame = await focusField(200);

  frame.height = 120;
  await fireEvent(screen.getByTestId('form'), 'contentSizeChange');

  expect(scrollTo).toHaveBeenCalledWith({ y: 48 });
});

test('a content change does not return to a field that the user scrolled away from', async () => {
  await focusField(500);
  scrollTo.mockClear();

  await fireEvent.scroll(screen.getByTestId('form'), { nativeEvent: { contentOffset: { y: 0 } } });
  await fireEvent(screen.getByTestId('form'), 'contentSizeChange');

  expect(scrollTo).not.toHaveBeenCalled();
});
