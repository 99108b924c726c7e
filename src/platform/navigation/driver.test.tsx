import { act, render } from '@testing-library/react-native';
import fc from 'fast-check';
import { BackHandler, Linking, Text } from 'react-native';
import { Navigation } from 'react-native-navigation';
import { ApplicationMock, mockNativeComponents } from 'react-native-navigation/Mock';
import { driver } from './driver';
import { navigator, stack, topOf } from './stack';

const views = {
  Providers: ({ children }) => children,
  Frame: ({ route }) => <Text testID="screen">{route.name}</Text>,
};

const settled = (action) =>
  act(async () => {
    await action();
    await new Promise(setImmediate);
  });

test('the native side follows any burst of calls, Back, swipes and links', async () => {
  const onBack = jest.spyOn(BackHandler, 'addEventListener');
  Linking.getInitialURL = async () => 'carbtuner://parts';
  mockNativeComponents();
  const onFrame = jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation((draw) => draw());
  const app = render(<ApplicationMock entryPoint={() => driver.start(views, Promise.resolve())} />);
  const shown = () => app.getAllByTestId('screen').map((screen) => screen.props.children);
  const pressBack = onBack.mock.calls[0][1];
  const follow = Linking.addEventListener.mock.calls[0][1];

  await settled(() => {});
  expect(shown()).toEqual(['home', 'parts']);

  await settled(() => Navigation.pop(topOf(stack.getState()).id));
  expect(stack.getState()).toHaveLength(1);
  expect(pressBack()).toBe(false);

  await settled(() => ['setup', 'nowhere', 'help'].map((path) => follow({ url: `carbtuner://${path}` })));
  expect(shown()).toEqual(['home', 'help']);

  // A modal waits for the frame in which a menu closes.
  onFrame.mockImplementationOnce(() => {});
  await settled(() => navigator.open('wizard', {}));
  expect(shown()).toEqual(['home', 'help']);
  await settled(onFrame.mock.lastCall[0]);
  expect(shown()).toEqual(['home', 'help', 'wizard']);

  const move = fc.constantFrom('back', 'back', 'hardware', 'home', 'parts', 'help', 'wizard', 'helpTopic');
  const bursts = fc.array(fc.array(move, { maxLength: 5 }), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(bursts, async (all) => {
      let above = [];
      for (const burst of [['home'], ...all]) {
        await settled(async () => {
          for (const name of burst) {
            if (name === 'back') navigator.back();
            else if (name === 'hardware') pressBack();
            else if (name === 'home') navigator.home();
            else navigator.open(name, { topic: 'any' });

            if (name === 'back' || name === 'hardware') above = above.slice(0, -1);
            else if (name === 'home') above = [];
            else if (above.at(-1) !== name) above = [...above, name];
            await Promise.resolve();
          }
        });
        expect(shown()).toEqual(['home', ...above]);
      }
    }),
    { seed: 1, numRuns: 40 },
  );
}, 60_000);
