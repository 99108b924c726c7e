import { act, render } from '@testing-library/react-native/pure';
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

function launch() {
  const onBack = jest.spyOn(BackHandler, 'addEventListener');
  Linking.getInitialURL = async () => null;
  mockNativeComponents();
  const onLaunch = jest.spyOn(Navigation.events(), 'registerAppLaunchedListener');
  const onFrame = jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation((draw) => draw());
  const app = render(
    <ApplicationMock entryPoint={() => driver.start(views, Promise.resolve(), () => 'today')} />,
  );
  return {
    onFrame,
    shown: () => app.getAllByTestId('screen').map((screen) => screen.props.children),
    pressBack: onBack.mock.calls[0][1],
    follow: Linking.addEventListener.mock.calls[0][1],
    remakeActivity: onLaunch.mock.calls[0][0],
  };
}

// The library's mock, like a process, can be started only once.
let phone: ReturnType<typeof launch>;
beforeAll(async () => {
  phone = launch();
  await settled(() => {});
}, 60_000);

// NavigationModule.handle drops a command while there is no activity or it is finishing, and never settles it.
test('a command that died with its activity does not hold up the next activity', async () => {
  const { shown, remakeActivity, onFrame } = phone;
  jest.spyOn(Navigation, 'push').mockImplementationOnce(() => new Promise(() => {}));
  await settled(() => navigator.open('parts', {}));
  expect(shown()).toEqual(['today']);
  await settled(remakeActivity);
  expect(shown()).toEqual(['today', 'parts']);

  // No frames come without an activity, so this modal is still waiting for its own when the next one starts.
  onFrame.mockImplementationOnce(() => {});
  await settled(() => navigator.open('wizard', {}));
  const lateFrame = onFrame.mock.lastCall[0];
  await settled(remakeActivity);
  await settled(lateFrame);
  expect(shown()).toEqual(['today', 'parts', 'wizard']);

  await settled(navigator.home);
  expect(shown()).toEqual(['today']);
}, 60_000);

test('the native side follows any burst of calls, Back, swipes and links', async () => {
  const { shown, pressBack, follow, onFrame } = phone;
  Linking.getInitialURL = async () => 'carbtuner://parts';
  await settled(phone.remakeActivity);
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
