import type { App } from '../driver/app';
import { typeFields } from './air';
import { doubtfulShare, pickLogbook, TEAM_LOGBOOK } from './data';
import { MILD_AIR, reviewFromWeatherStep, THIN_AIR } from './setups';
import { drawings } from './tour/drawings';
import type { Tour } from './tour/tour';

const LONG_NAME = 'Winter cup final with the spare engine, new piston and the long exhaust, second driver';

async function loadExample(app: App) {
  await app.tap('load-example');
  await app.count('example', 1);
}

const empty: Tour = async (app, visit) => {
  await visit('home-empty', 'empty-state');
  await app.tap('open-board');
  await visit('board-empty', 'add-kart');
  await app.tap('add-kart');
  await app.tap('engineId-rotax-micro');
  await visit('add-kart', 'restrictor-error');
  await app.restart('compare');
  await visit('compare-empty', 'compare');
  await app.restart('tracks');
  await visit('tracks-empty', 'tracks');
  await app.restart('setup?setupId=gone');
  await visit('setup-missing', 'close-screen');
  await app.restart('jetChart');
  await visit('chart-missing', 'jet-chart-screen');
  await app.restart('adapt');
  await visit('quick-jet-blank', 'air-form');
  await typeFields(app, MILD_AIR);
  await visit('quick-jet', 'recommended-main-jet');
};

const wizard: Tour = async (app, visit) => {
  await app.tap('new-setup');
  await visit('wizard-engine', 'fuelDensity');
  await app.tap('next');
  await typeFields(app, { mainJet: '112' });
  await visit('wizard-carburetor', 'airScrewTurns');
  await app.tap('next');
  await app.tap('other-ways');
  await visit('wizard-other-ways', 'paste-metar');
  await app.tap('nearest-station');
  await visit('weather-denied', 'station-denied');
  await app.setLocation({ lat: 52.05, lon: -1.2, altitudeM: 120 });
  await app.tap('retry-station');
  await visit('weather-station', 'station-name');
  await app.tap('type-instead');
  await app.tap('other-ways');
  await typeFields(app, { temperatureC: '86', humidityPct: '50', pressureHpa: '1013', altitudeM: '1600' });
  await visit('wizard-weather-errors', 'temperatureC-error');
  await typeFields(app, THIN_AIR);
  await app.tap('next');
  await app.type('trackName', LONG_NAME);
  await visit('wizard-track', 'lapTimeS');
  await app.tap('next');
  await app.type('name', LONG_NAME);
  await visit('wizard-review', 'recommend');
  await app.tap('close-screen');
  await visit('wizard-leave', 'keep-draft');
  await app.tap('close-sheet');
  await app.tap('save-manual');
  await visit('home-long-name', 'setup-row');
  await app.tap('setup-row');
  await visit('setup-long-name', 'setup-origin');
  await app.tap('edit');
  await app.tap('step-weather');
  await reviewFromWeatherStep(app);
  await app.tap('recommend');
  await visit('recommendation', 'recommendation');
};

const setups: Tour = async (app, visit) => {
  await loadExample(app);
  await visit('home', 'graph-line');
  await app.tap('open-filter');
  await visit('home-filter', 'filter-kartId-all');
  await app.tap('confirm');
  await app.type('search', 'nothing');
  await visit('home-no-match', 'no-match');
  await app.tap('clear-filter');
  await app.tap('setup-menu');
  await visit('setup-menu', 'menu');
  await app.tap('close-sheet');
  await app.tap('open-compare');
  await visit('compare', 'compare-table');
  await app.tap('choose-setups');
  await visit('compare-choose', 'compare-option');
  await app.restart('setup?setupId=example:setup-rain');
  await app.tap('edit');
  await app.tap('step-carburetor');
  await app.tap('clip-1');
  await app.tap('save-manual');
  await app.count('wizard', 0);
  await app.restart('setup?setupId=example:setup-rain');
  await visit('setup', 'note');
  await app.tap('adapt');
  await typeFields(app, THIN_AIR);
  await visit('adapt', 'recommended-main-jet');
};

const raceDay: Tour = async (app, visit) => {
  await loadExample(app);
  await app.tap('open-board');
  await app.tap('show-working');
  await visit('board', 'working');
  await app.tap({ id: 'board-answer', nth: 2 });
  await visit('board-card', 'opened-card');
  await app.tap({ id: 'verdict-right', within: 'opened-card' });
  await visit('board-notice', 'undo');
  await app.tap('dismiss-notice');
  await app.tap({ id: 'open-kart', nth: 2 });
  await visit('kart', 'estimate');
  await app.tap('correct-fitted');
  await visit('kart-fitted', 'airScrewTurns');
  await app.tap('close-sheet');
  await app.tap('run-row');
  await visit('run', 'when');
  await app.tap('close-screen');
  await app.tap('open-jet-chart');
  await visit('jet-chart', 'jet-chart');
};

const settings: Tour = async (app, visit) => {
  await loadExample(app);
  await app.tap('open-preferences');
  await app.tap('export-backup');
  await app.setPickedFile({ name: 'backup.json', content: (await app.savedFile()).text });
  await app.tap('restore-backup');
  await visit('restore', 'restore-preview');
  await app.tap('close-sheet');
  await app.setPickedFile({ name: 'backup.json', content: '{' });
  await app.tap('restore-backup');
  await visit('preferences', 'restore-refused');
  await app.restart('parts');
  await app.tap('parts-usual');
  await app.selected('part-101', false);
  await visit('parts', 'parts-count');
  await app.tap('parts-range');
  await visit('parts-range', 'range-from');
  await app.tap('close-sheet');
  await app.tap('kind-atomizer');
  await visit('parts-atomizers', 'part-DP267');
  await app.restart('rules');
  await visit('rules', 'reset-rules');
  await app.restart('tracks');
  await app.tap('track-row');
  await visit('track', 'trackName');
  await app.restart('help');
  await visit('help', 'topic-board');
  await app.tap('topic-board');
  await visit('help-topic', 'help-topic');
  await app.restart('symptoms');
  await app.tap('place-mid');
  await app.tap('symptom-lean');
  await visit('symptoms', 'diagnosis');
};

const data: Tour = async (app, visit) => {
  await app.openLink('importCsv');
  await visit('import-no-file', 'choose-file');
  await app.restart('preferences');
  await pickLogbook(app, '');
  await visit('import-refused', 'import-refused');
  await app.setPickedFile({ name: 'season.csv', content: TEAM_LOGBOOK });
  await app.tap('choose-file');
  await visit('import-preview', 'question');
  await app.tap('fill-clip');
  await visit('import-fill', 'fill-done');
  await app.tap('fill-done');
  await app.tap({ id: 'column', having: 'Temp' });
  await visit('import-column', 'column-done');

  await app.restart('receive');
  await visit('receive-empty', 'shared-text');
  await app.type('shared-text', 'See you on Sunday');
  await visit('receive-refused', 'shared-text-error');
  await app.type('shared-text', doubtfulShare({ mainJet: 105 }));
  await visit('receive-preview', 'shared-setup');
  await app.tap('confirm');
  await app.tap('setup-row');
  await app.tap('share-setup');
  await visit('share', 'qr-code');
};

/** Every screen and state, in walks that each start on a fresh install and work in any language. */
export const TOURS = { empty, wizard, setups, raceDay, settings, data, drawings };
