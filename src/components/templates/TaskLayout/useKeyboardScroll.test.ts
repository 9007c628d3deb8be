import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useKeyboardScroll } from './useKeyboardScroll';

test.each([
  ['under the keyboard is scrolled above it', 600, [[{ y: 1288, animated: false }]]],
  ['clear of the keyboard stays where it is', 200, []],
])('a focused box %s', (_, boxTop, expectedCalls) => {
  const scrollTo = jest.fn();
  const scrollRef = { current: { scrollTo } };
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureInWindow: report => report(0, boxTop, 300, 100) });
  const { result } = renderHook(() => useKeyboardScroll(scrollRef));
  result.current({ nativeEvent: { contentOffset: { y: 1000 } } });
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } });
  expect(scrollTo.mock.calls).toEqual(expectedCalls);
});
