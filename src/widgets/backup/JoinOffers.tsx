import type { Records } from '../../core/facts/kinds';
import type { Facts } from '../../core/facts/paddock';
import type { Namesakes } from '../../core/merge/namesakes';
import { useTranslation } from '../../i18n/useTranslation';
import { isJoined } from '../../state/backup/restore';
import { useStore } from '../../state/store';
import { Panel } from '../../ui/Panel';
import { CheckRow } from '../../ui/Row';
import { typeText } from '../karts/names';
import { useFormat } from '../useFormat';

type Joins = Record<string, boolean>;
type Props = {
  namesakes: readonly Namesakes[];
  records: Records;
  joins: Joins;
  onChange: (joins: Joins) => void;
};

/** Karts and tracks that both phones have under one name. */
export function JoinOffers({ namesakes, records, joins, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  if (namesakes.length === 0) return null;
  const inFile = {
    tracks: records.tracks.map(({ fact }) => fact),
    karts: records.karts.map(({ fact }) => fact),
    engines: records.engines.map(({ fact }) => fact),
  };

  function markOf(
    recordId: string,
    { tracks, karts, engines }: Pick<Facts, 'tracks' | 'karts' | 'engines'>,
  ): string {
    const altitudeM = tracks.find(({ id }) => id === recordId)?.altitudeM;
    if (altitudeM != null) return format.quantity('altitudeM', altitudeM);
    const kart = karts.find(({ id }) => id === recordId);
    const engine = engines.find(({ id }) => id === kart?.engineId);
    return engine ? typeText(engine, t) : '—';
  }

  return (
    <Panel rows label={t('merge.sameName')}>
      {namesakes.map((pair) => (
        <CheckRow
          key={pair.theirId}
          label={t(`merge.join.${pair.kind}`, { name: pair.name })}
          detail={
            pair.alike
              ? undefined
              : t('merge.differ', {
                  ours: markOf(pair.ourId, useStore.getState()),
                  theirs: markOf(pair.theirId, inFile),
                })
          }
          value={isJoined(pair, joins)}
          onChange={(joined) => onChange({ ...joins, [pair.theirId]: joined })}
          testID="join-namesakes"
        />
      ))}
    </Panel>
  );
}
