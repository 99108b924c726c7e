import { airDraftFrom } from '../../core/airDraft/fromReading';
import type { ResolvedAir } from '../../core/airDraft/resolve';
import { isRealAir } from '../../core/records/reading';
import { noAirDraft } from '../../core/weekend/runDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { useNearestAir } from '../../state/runs/form';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { AirForm } from '../../widgets/air/AirForm';
import { airSummary } from '../../widgets/air/airText';
import { useFormat } from '../../widgets/useFormat';
import type { Fields } from './panels';

type Props = Fields & { at: string };

function NoAir({ draft, update, at }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const nearest = useNearestAir(draft.trackId, at);
  return (
    <Banner text={t('run.air.none')} testID="run-without-air">
      {nearest && (
        <Button
          compact
          label={t('run.air.useNearest', { air: airSummary(nearest, t, format) })}
          onPress={() => update({ air: airDraftFrom(nearest, draft.trackId) })}
          testID="use-nearest-air"
        />
      )}
    </Banner>
  );
}

export function AirPanel({ air, ...props }: Props & { air: ResolvedAir | null }) {
  const { t } = useTranslation();
  const { draft, update, track, at } = props;
  return (
    <Panel label={t('setup.air')}>
      <AirForm
        showMissing={air !== null}
        place={track}
        draft={draft.air}
        onChange={(next) => update({ air: next })}
      />
      {air?.ok && !isRealAir(air.weather) && (
        <Banner tone="caution" text={t('run.air.notReal')} testID="air-not-real" />
      )}
      {air ? (
        <Button
          compact
          kind="quiet"
          icon="remove"
          label={t('run.air.remove')}
          onPress={() => update({ air: noAirDraft(at) })}
          testID="remove-air"
        />
      ) : (
        <NoAir {...props} />
      )}
    </Panel>
  );
}
