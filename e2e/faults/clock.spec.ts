import { test } from '../driver/browserTest';
import { todayInMildAir } from '../steps/karts';
import { localClock } from '../steps/today';

for (const [ahead, day, hour] of [
  ['two hours', 1, 11],
  ['a week', 8, 9],
] as const) {
  test(`air and Wet entered with the clock ${ahead} ahead count as old once it is put right`, async ({
    app,
  }) => {
    await app.setClock(localClock(day, hour));
    await todayInMildAir(app);
    await app.tap('wet');
    await app.tap('verdict-rich');
    await app.sees('run logged', 'notice');

    await app.setClock(localClock(1, 9));
    await app.restart();
    await app.tap('same-place');
    await app.hasValue('temperatureC', '');
    await app.selected('wet', false);
    await app.count('board-answer', 0);
  });
}
