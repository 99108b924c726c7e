import type { TFunction } from 'i18next';
import { type FactKind, isFactKind, type Revision, revisionsOf, type Stored } from '../../core/facts/kinds';
import type { Facts } from '../../core/facts/paddock';
import type { Format } from '../../i18n/format';
import { airSummary } from '../air/airText';
import { typeText } from '../karts/names';
import { engineName, fuelText } from '../tune/names';

/** The facts on both sides of a restore, so that what comes and what goes can both be named. */
export type Wording = { t: TFunction; format: Format; before: Facts; after: Facts };

const LONGEST = 80;
export const shortened = (text: string) => (text.length > LONGEST ? `${text.slice(0, LONGEST)}…` : text);

/** What a link's target is called among these facts. An engine goes by its kart's name. */
export function nameIn(
  facts: Facts,
  kind: FactKind,
  targetId: unknown,
  { t, format }: Wording,
): string | undefined {
  const find = <Item extends { id: string }>(items: readonly Item[], id = targetId) =>
    items.find((item) => item.id === id);
  if (kind === 'tracks' || kind === 'karts') return find<{ id: string; name: string }>(facts[kind])?.name;
  if (kind === 'fuels') {
    const fuel = find(facts.fuels);
    return fuel && (fuel.name || fuelText(fuel, format, t));
  }
  if (kind === 'engines') {
    const engine = find(facts.engines);
    return (
      engine &&
      (engine.name ||
        facts.karts.find(({ engineId }) => engineId === targetId)?.name ||
        engineName(engine, t))
    );
  }
  const setup = find(
    facts.provenSetups,
    kind === 'proofs' ? (find(facts.proofs)?.setupId ?? null) : targetId,
  );
  return setup && `${setup.name || engineName(setup, t)} (${setup.mainJet})`;
}

const engineOf = (id: string | null, wording: Wording) =>
  nameIn(wording.after, 'engines', id, wording) ?? nameIn(wording.before, 'engines', id, wording);

type Words = (string | number | null | undefined | false)[];

const WORDS: { [Each in FactKind]: (fact: Stored[Each], wording: Wording) => Words } = {
  tracks: ({ name, altitudeM }, { format }) => [
    name,
    altitudeM !== null && format.quantity('altitudeM', altitudeM),
  ],
  fuels: (fuel, { t, format }) => [fuel.name, fuelText(fuel, format, t)],
  engines: (engine, wording) => [engineOf(engine.id, wording), typeText(engine, wording.t)],
  karts: ({ name }) => [name],
  setups: (setup, { t, format }) => [
    setup.name || engineName(setup, t),
    setup.mainJet,
    format.date(setup.createdAt),
  ],
  notes: ({ text }) => [shortened(text)],
  changes: ({ at }, { format }) => [format.dateTime(at)],
  readings: ({ at, weather }, { t, format }) => [format.dateTime(at), airSummary(weather, t, format)],
  fittings: ({ engineId, mainJet, at }, wording) => [
    engineOf(engineId, wording),
    mainJet,
    wording.format.dateTime(at),
  ],
  runs: ({ engineId, mainJet, verdict, at }, wording) => [
    engineOf(engineId, wording),
    mainJet,
    verdict && wording.t(`terms.verdict.${verdict}`),
    wording.format.dateTime(at),
  ],
  proofs: ({ engineId, kind, mainJet }, wording) => [
    engineOf(engineId, wording),
    wording.t(`merge.proof.${kind}`),
    wording.format.number(mainJet, 1, 0),
  ],
  parts: ({ kind, value, available, count }, { t }) => [
    `${t(`terms.field.${kind}`)} ${value}`,
    t(available ? 'merge.inBox' : 'merge.struckOut'),
    count !== null && `× ${count}`,
  ],
  rules: ({ carburetor, part, value, legal }, { t }) => [
    t(`terms.carburetor.${carburetor}`),
    `${t(`terms.field.${part}`)} ${value}`,
    t(legal ? 'merge.legal' : 'merge.illegal'),
  ],
  team: () => [],
};

function wordsOf<Each extends FactKind>(kind: Each, revision: Revision, wording: Wording): Words {
  return revisionsOf(kind, [revision]).flatMap(({ before, after }) => {
    const record = before ?? after;
    return record ? WORDS[kind](record.fact, wording) : [];
  });
}

/** A record in one line, as the user knows it now: "Senior 21 · 125 · Right · 2 May 2026, 10:15". */
export function recordText(revision: Revision, wording: Wording): string {
  const words = isFactKind(revision.kind) ? wordsOf(revision.kind, revision, wording) : [];
  return [...new Set(words.filter(Boolean))].join(' · ');
}
