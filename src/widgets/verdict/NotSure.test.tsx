import { fireEvent, render, screen } from '@testing-library/react-native';
import { startI18n } from '../../i18n/language';
import { NotSureButton } from './NotSureButton';
// Compiled here, so that the first press does not wait for Babel.
import './NotSure';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeAll(startI18n);

async function tap(...ids) {
  for (const id of ids) fireEvent.press(await screen.findByTestId(id));
}

async function open(evo) {
  const onVerdict = jest.fn();
  render(<NotSureButton evo={evo} onVerdict={onVerdict} />);
  await tap('not-sure');
  return onVerdict;
}

test('a reply can be taken back, and the verdict is given only when it is chosen', async () => {
  const onVerdict = await open(true);
  await tap('reply-clean', 'reply-picksUp', 'reply-brown', 'reply-steady');
  expect(screen.getByText('It ran right')).toBeOnTheScreen();
  await tap('not-sure-back', 'reply-suffers');
  expect(onVerdict).not.toHaveBeenCalled();
  await tap('not-sure-done');
  expect(onVerdict.mock.calls).toEqual([['lean']]);
  expect(screen.queryByTestId('not-sure-sheet')).toBeNull();
});

test('what is not jetting gives no verdict, and the next time starts afresh', async () => {
  const onVerdict = await open(false);
  await tap('reply-stumbles', 'reply-picksUp', 'reply-unread', 'reply-same');
  expect(screen.getByText('This is not jetting')).toBeOnTheScreen();
  await tap('not-sure-done', 'not-sure');
  expect(onVerdict).not.toHaveBeenCalled();
  expect(screen.getByText(/down the straight/)).toBeOnTheScreen();
});
