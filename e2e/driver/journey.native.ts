import { jest, test } from '@jest/globals';
import { appOn, type Journey } from './app';
import { openPhone } from './phoneDevice';

export { expect } from '@jest/globals';

const TIME_LIMIT_MS = 240_000;

export const journey: Journey = (name, steps, options) =>
  (options?.skip ? test.skip : test)(
    name,
    async () => {
      const errors = jest.spyOn(console, 'error');
      const phone = await openPhone();
      try {
        await steps(appOn(phone));
        if (errors.mock.calls.length > 0) throw new Error(`The app logged an error: ${errors.mock.calls[0]}`);
      } finally {
        await phone.close();
        errors.mockRestore();
      }
    },
    TIME_LIMIT_MS,
  );
