import { expect, journey } from '../driver/journey';

journey('a drawing is one tap from its field, and leaves the form as it was', async (app) => {
  await app.tap('new-setup');
  await app.tap('drawing-stamp');
  await app.sees('XS is the Evo carburetor');
  await app.tap('close-sheet');
  await app.tap('next');
  await app.type('mainJet', '128');
  await app.tap('drawing-clip');
  await app.sees('Top groove: leanest');
  await app.tap('close-sheet');
  await app.tap('drawing-airScrew');
  await app.sees('turn clockwise');
  await app.tap('close-sheet');
  await app.tap('drawing-idleJet');
  await app.count('legend', 6);
  expect(await app.text({ id: 'legend', nth: 0 })).toMatch(/Idle jet.*0–25% throttle/s);
  await app.tap('close-sheet');
  await app.hasValue('mainJet', '128');
});
