import { useTranslation } from 'react-i18next';
import { type Fault, trialFor } from '../../core/mixture/symptoms';
import { baselineTune } from '../../core/model';
import type { Band } from '../../core/records/tune';
import { useModel } from '../../state/answers/model';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { MixturePreview } from '../../widgets/mixture/MixturePreview';
import { partText } from '../../widgets/tune/names';
import { useFormat } from '../../widgets/useFormat';

type Props = { band: Band; fault: Fault };

/** The first change to try, drawn on the reference or, with none, on the default engine's baseline. */
function TrialPreview({ band, fault }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const model = useModel();
  const reference = useStore((state) => state.reference);
  const presetId = useStore((state) => state.preferences.defaultEngineId) ?? 'rotax-senior';
  const evo = model.presets[presetId].evo !== null;
  const tune = reference ?? baselineTune({ presetId, evo, restrictor: null }, model);
  const trial = trialFor(tune, band, fault, model);
  if (!trial) return null;

  const { part, to } = trial;
  const change = t('advice.change', {
    part: t(`terms.field.${part}`),
    from: format.bare(part, tune[part]),
    to: partText(part, to, format, t),
  });
  const name = t(reference ? 'terms.reference' : 'advice.baseline');
  return (
    <Panel label={t('guide.preview')}>
      <MixturePreview subject={{ name: change, tune: { ...tune, [part]: to } }} against={{ name, tune }} />
    </Panel>
  );
}

export function Diagnosis({ band, fault }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone={fault}
        title={t(`guide.cause.${band}.${fault}`)}
        text={t(`guide.cure.${band}.${fault}`)}
        testID="diagnosis"
      />
      {band === 'high' && <Banner text={t('guide.quietEvo')} />}
      <Panel label={t('guide.notJetting')} testID="other-causes">
        <Text>{t(`guide.otherCauses.${band}.${fault}`)}</Text>
        <Text>{t('guide.everyJet')}</Text>
      </Panel>
      <TrialPreview band={band} fault={fault} />
    </>
  );
}
