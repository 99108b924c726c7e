import { act, render } from '@testing-library/react-native';
import fc from 'fast-check';
import { BackHandler, Linking, Text } from 'react-native';
import { Navigation } from 'react-native-navigation';
import { ApplicationMock, mockNativeComponents } from 'react-native-navigation/Mock';
import { TABS } from '../../core/routes';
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
  const app = render(
    <ApplicationMock entryPoint={() => driver.start(views, Promise.resolve(), () => 'today')} />,
  );
  const shown = () => app.getAllByTestId('screen').map((screen) => screen.props.children);
  const pressBack = onBack.mock.calls[0][1];
  const follow = Linking.addEventListener.mock.calls[0][1];

  await settled(() => {});
  expect(shown()).toEqual(['today', 'parts']);

  await settled(() => Navigation.pop(topOf(stack.getState()).id));
  expect(stack.getState()).toHaveLength(1);
  expect(pressBack()).toBe(false);

  await settled(() => ['setup', 'nowhere', 'help'].map((path) => follow({ url: `carbtuner://${path}` })));
  expect(shown()).toEqual(['today', 'help']);

  // A modal waits for the frame in which a menu closes.
  onFrame.mockImplementationOnce(() => {});
  await settled(() => navigator.open('wizard', {}));
  expect(shown()).toEqual(['today', 'help']);
  await settled(onFrame.mock.lastCall[0]);
  expect(shown()).toEqual(['today', 'help', 'wizard']);

  const move = fc.constantFrom(
    'back',
    'back',
    'hardware',
    'home',
    'parts',
    'help',
    'wizard',
    'helpTopic',
    ...TABS,
  );
  const bursts = fc.array(fc.array(move, { maxLength: 5 }), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(bursts, async (all) => {
      let above = [];
      let tab = 'today';
      for (const burst of [['today'], ...all]) {
        await settled(async () => {
          for (const name of burst) {
            if (name === 'back') navigator.back();
            else if (name === 'hardware') pressBack();
            else if (name === 'home') navigator.home();
            else navigator.open(name, { topic: 'any' });

            const goesBack = name === 'back' || name === 'hardware';
            if (TABS.includes(name)) tab = name;
            else if (goesBack && above.length === 0) tab = 'today';

            if (goesBack) above = above.slice(0, -1);
            else if (name === 'home' || name === tab) above = [];
            else if (above.at(-1) !== name) above = [...above, name];
            await Promise.resolve();
          }
        });
        expect(shown()).toEqual([tab, ...above]);
      }
    }),
    { seed: 1, numRuns: 40 },
  );
}, 60_000);
