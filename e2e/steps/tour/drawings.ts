import type { Tour } from './tour';

export const drawings: Tour = async (app, visit) => {
  async function look(drawing: string) {
    await app.tap(`drawing-${drawing}`);
    await visit(drawing, 'drawing');
    await app.tap('close-sheet');
  }

  await app.tap('new-setup');
  await look('stamp');
  await app.tap('next');
  for (const drawing of ['mainJet', 'clip', 'airScrew']) await look(drawing);
};
