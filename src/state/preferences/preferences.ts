import type { Preferences } from '../../core/records/preferences';
import type { Settings } from '../../core/records/settings';
import { DEFAULT_TEAM, type Team } from '../../core/records/team';
import { writeSettings } from '../../db/settings';
import { act } from '../actions/act';
import type { NoticeMessage } from '../actions/notices';
import { type Edit, preview, write } from '../actions/write';
import { useStore } from '../store';

export const setPreferences = (changed: Partial<Preferences>) =>
  write(({ sql }) => writeSettings(sql, { preferences: { ...useStore.getState().preferences, ...changed } }));

/** Replaces whole documents of the device's own. */
export const saveSettings = (settings: Partial<Settings>) => write(({ sql }) => writeSettings(sql, settings));

export const changeTeam = (edit: Edit, values: Partial<Team>) =>
  edit.set('team', [{ blank: DEFAULT_TEAM, values }]);

type Choices = Partial<Pick<Team, 'law' | 'wetJets'>>;

export const previewTeamChoices = (choices: Choices) => preview((edit) => changeTeam(edit, choices));

export const setTeamChoices = (choices: Choices, message: NoticeMessage) =>
  act(message, (edit) => changeTeam(edit, choices));
