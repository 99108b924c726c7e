import { asMadeUp } from '../../core/example/madeUp';
import type { Files } from '../../core/ports/device';
import type { Reading } from '../../core/records/reading';
import type { RouteName } from '../../core/routes';
import { postNotice } from '../actions/notices';
import { useExample } from './status';

/*
 * Real data never enters the example, and its runs and proofs never leave it. Whatever comes from outside, as a file or
 * as a link, ends the example first. Only a page for printing gets out, since the app can read any other file back.
 */

export const takesLinks = (route: RouteName) => route === 'receive';

/** A link may leave, since it can say that its air is made up. */
export const airAtBorder = (weather: Reading) => (useExample.getState().open ? asMadeUp(weather) : weather);

/** `leave` says whether the example has ended. */
export function filesAtBorder(files: Files, leave: () => Promise<boolean>): Files {
  const letOut =
    (way: 'save' | 'share'): Files['save'] =>
    async (file) => {
      if (file.mimeType === 'text/html') return files[way]({ ...file, name: `example-${file.name}` });
      postNotice({ code: 'exampleStays' });
      return 'cancelled';
    };
  return {
    ...files,
    async pick() {
      const file = await files.pick();
      return file && (await leave()) ? file : null;
    },
    async pickSeveral() {
      const picked = await files.pickSeveral();
      return picked.length > 0 && (await leave()) ? picked : [];
    },
    save: letOut('save'),
    share: letOut('share'),
  };
}
