import { fireEvent, render, screen } from '@testing-library/react-native';
import { Tap } from './Tap';

jest.useFakeTimers();

let startMs = 0;
const touch = (afterMs, pageX = 100) => ({
  nativeEvent: { pageX, pageY: 300, timestamp: startMs + afterMs },
});
const key = (afterMs) => ({ nativeEvent: { pageX: 0, pageY: 0, detail: 0, timeStamp: startMs + afterMs } });

test.each([
  ['a second tap within 400 ms is dropped', 'next', 'next', () => [touch(0), touch(399)], 1],
  ['one after 400 ms counts', 'next', 'next', () => [touch(0), touch(400)], 2],
  ['a finger that strays a little is on the same spot', 'next', 'save', () => [touch(0), touch(100, 112)], 1],
  ['the middle of the next control is another spot', 'next', 'save', () => [touch(0), touch(100, 144)], 2],
  ['a stepper takes both', 'up', 'up', () => [touch(0), touch(100)], 2],
  ['a stepper that has moved under the finger takes neither', 'next', 'up', () => [touch(0), touch(100)], 1],
  ['two presses of a key both count', 'next', 'next', () => [key(0), key(100)], 2],
])(
  '%s, however late the app hears of it',
  (_, first, second, events, presses) => {
    startMs += 10_000;
    const onPress = jest.fn();
    render(
      <>
        <Tap testID="next" onPress={onPress} />
        <Tap testID="save" onPress={onPress} />
        <Tap testID="up" repeats onPress={onPress} />
      </>,
    );
    const [one, two] = events();
    fireEvent.press(screen.getByTestId(first), one);
    jest.advanceTimersByTime(2000);
    fireEvent.press(screen.getByTestId(second), two);
    expect(onPress).toHaveBeenCalledTimes(presses);
  },
  60_000,
);
