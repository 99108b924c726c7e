import type { Tour } from './tour';

export const help: Tour = async (app, visit) => {
  await app.restart('help');
  await visit('help', 'topic-today');
  await app.tap('topic-today');
  await visit('help-topic', 'help-topic');
  await app.restart('symptoms');
  await app.tap('place-mid');
  await app.tap('symptom-lean');
  await visit('symptoms', 'diagnosis');
};
