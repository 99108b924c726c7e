import { PRESETS } from '../../catalog/presets';
import { LANGUAGES, type Language, THEMES, UNIT_SYSTEMS } from '../../core/records/preferences';
import { PRESET_IDS } from '../../core/records/tune';
import { useTranslation } from '../../i18n/useTranslation';
import { setPreferences } from '../../state/preferences/preferences';
import { services } from '../../state/services';
import { useStore } from '../../state/store';
import { Choice } from '../../ui/Choice';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { BackupPanel } from '../../widgets/BackupPanel';
import { Page } from '../../widgets/Page';
import { SpreadsheetPanel } from '../../widgets/SpreadsheetPanel';
import { LawChoice } from './LawChoice';

/** Each in its own language, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  it: 'Italiano',
  de: 'Deutsch',
  fr: 'Français',
  pt: 'Português',
};

const AUTO = 'auto';

export function PreferencesScreen() {
  const { t } = useTranslation();
  const preferences = useStore((state) => state.preferences);
  return (
    <Page title={t('preferences.title')} help="preferences" testID="preferences">
      <Panel rows>
        <Row
          icon="undo"
          label={t('actions.recent')}
          onPress={() => services().navigator.open('recent', {})}
          testID="open-recent"
        />
        <Row
          icon="paste"
          label={t('preferences.receive')}
          onPress={() => services().navigator.open('receive', {})}
          testID="open-receive"
        />
      </Panel>
      <Panel label={t('preferences.display')}>
        <Choice
          compact
          label={t('preferences.units')}
          testID="units"
          options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`preferences.unitSystem.${value}`) }))}
          value={preferences.units}
          onChange={(units) => setPreferences({ units })}
          perLine={2}
        />
        <Choice
          compact
          label={t('preferences.theme')}
          testID="theme"
          options={THEMES.map((value) => ({ value, label: t(`preferences.themes.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => setPreferences({ theme })}
          perLine={3}
        />
        <Choice<Language | typeof AUTO>
          compact
          label={t('preferences.language')}
          testID="language"
          options={[
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
            { value: AUTO, label: t('preferences.deviceLanguage') },
          ]}
          value={preferences.language ?? AUTO}
          onChange={(language) => setPreferences({ language: language === AUTO ? null : language })}
          perLine={3}
        />
      </Panel>
      <Panel label={t('preferences.jetting')}>
        <LawChoice />
        <Choice<(typeof PRESET_IDS)[number] | typeof AUTO>
          compact
          label={t('preferences.defaultEngine')}
          testID="defaultEngineId"
          options={[
            ...PRESET_IDS.map((value) => ({ value, label: PRESETS[value].name })),
            { value: AUTO, label: t('preferences.referenceEngine') },
          ]}
          value={preferences.defaultEngineId ?? AUTO}
          onChange={(presetId) => setPreferences({ defaultEngineId: presetId === AUTO ? null : presetId })}
          perLine={3}
        />
      </Panel>
      <BackupPanel />
      <SpreadsheetPanel />
      <Text variant="small" tone="quiet" centred>
        {t('preferences.privacy')}
      </Text>
    </Page>
  );
}
