import { csvFiles } from './export';

test.each([
  // Each batch is 20 MB in UTF-8, though half that in characters.
  ['50 MB', 'é'.repeat(10 * 2 ** 20), 1],
  ['100,000 rows', 'row\n', 50_000],
])('an export is split before it passes %s, and each file has the header', (_, batch, rows) => {
  const csv = csvFiles('H');
  for (let count = 0; count < 3; count++) csv.add(batch, rows);
  expect(
    csv
      .texts()
      .map((pieces) => pieces.join(''))
      .map((text) => [text[0], (text.length - 1) / batch.length]),
  ).toEqual([
    ['H', 2],
    ['H', 1],
  ]);
});
