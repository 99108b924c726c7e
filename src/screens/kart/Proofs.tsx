import { useState } from 'react';
import { isWarnedOf, judge } from '../../core/answer/judge';
import { standingOf } from '../../core/answer/standing';
import { fuelOf, isSameJetting, isSameType } from '../../core/records/pick';
import type { Proof } from '../../core/records/proof';
import type { Setup } from '../../core/records/setup';
import type { EngineType } from '../../core/records/tune';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { dropProof } from '../../state/proofs/proofs';
import { Button, IconButton } from '../../ui/Button';
import { Inline, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { airSummary } from '../../widgets/air/airText';
import type { OwnEngine } from '../../widgets/engines/peers';
import { KnownGoodChoice } from '../../widgets/KnownGoodChoice';
import { inOneLine, typeText } from '../../widgets/karts/names';
import { ClaimWarnings, ReallyRanWell } from '../../widgets/karts/ProveButton';
import { Dialog } from '../../widgets/Page';
import { useFormat } from '../../widgets/useFormat';
import { useNameKnownGood } from '../../widgets/useNameKnownGood';
import { RanWellDialog } from './RanWellDialog';

type LineProps = { proof: Proof; type: EngineType; name: string; counts?: boolean };

function ProofLine({ proof, type, name, counts }: LineProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const jet = format.number(proof.mainJet, 1, 0);
  const kind = {
    reference: t('terms.reference'),
    estimate: t('garage.proof.estimate'),
    knownGood: t(proof.setupId ? 'garage.proof.knownGood' : 'garage.proof.ranWell'),
  }[proof.kind];
  return (
    <Inline gap="m" testID={counts ? 'proof' : 'other-proof'}>
      <Stack gap="none" grow>
        <Text variant="strong" tone={counts ? 'ink' : 'quiet'}>
          {inOneLine(jet, kind, proof.name)}
        </Text>
        <Text variant="small" tone="quiet">
          {airSummary(proof.weather, t, format, true)}
        </Text>
        <Text variant="small" tone="quiet">
          {inOneLine(
            format.date(proof.at),
            !isSameType(proof, type) && typeText(proof, t),
            !counts && t('garage.proof.idle'),
          )}
        </Text>
      </Stack>
      {proof.kind !== 'reference' && (
        <IconButton
          icon="remove"
          label={t('garage.proof.drop', { jet })}
          onPress={() => dropProof(proof.id, { text: t('garage.proof.dropped'), name })}
          testID={proof.kind === 'estimate' ? 'drop-target' : 'drop-proof'}
        />
      )}
    </Inline>
  );
}

/** The proof that counts, the others that it covers, and the ways to a new one. */
export function Proofs({ facts, name }: { facts: OwnEngine; name: string }) {
  const { t } = useTranslation();
  const model = useModel();
  const { proof, basis, fitted, followsRuns, changedSinceProof } = standingOf(facts, model);
  const nameKnownGood = useNameKnownGood();
  const [withOthers, setWithOthers] = useState(false);
  const [proving, setProving] = useState(false);
  const [doubted, setDoubted] = useState<Setup | null>(null);
  const { type, kart } = facts;
  const others = facts.proofs.filter(({ id }) => id !== proof?.id);
  const isProven =
    proof?.engineId && fitted && isSameJetting(proof, fitted) && changedSinceProof.length === 0;
  const setupId = proof?.kind === 'knownGood' ? proof.setupId : null;
  return (
    <Panel label={t('garage.proof.title')}>
      {proof ? (
        <ProofLine counts proof={proof} type={type} name={name} />
      ) : (
        <Text testID="proof">{t('garage.proof.baseline')}</Text>
      )}
      {followsRuns && <Text variant="small">{t('advice.followsRuns')}</Text>}
      {withOthers
        ? others.map((other) => <ProofLine key={other.id} proof={other} type={type} name={name} />)
        : others.length > 0 && (
            <Button
              compact
              kind="quiet"
              icon="expand"
              label={t('garage.proof.others', { count: others.length })}
              onPress={() => setWithOthers(true)}
              testID="other-proofs"
            />
          )}
      {kart && (
        <KnownGoodChoice
          engine={type}
          kartId={kart.id}
          value={setupId}
          onChange={(setup) => {
            if (setup.id === setupId) return;
            if (isWarnedOf(judge(setup, facts, model))) setDoubted(setup);
            else nameKnownGood(kart, setup.id);
          }}
        />
      )}
      {kart && doubted && (
        <Dialog
          title={t('garage.proof.knownGood')}
          onClose={() => setDoubted(null)}
          footer={
            <ReallyRanWell
              jet={doubted.mainJet}
              onSure={async () => (await nameKnownGood(kart, doubted.id)) && setDoubted(null)}
              onCancel={() => setDoubted(null)}
            />
          }
        >
          <ClaimWarnings tune={doubted} facts={facts} />
        </Dialog>
      )}
      {fitted && (proving || !isProven) && (
        <>
          <Button
            compact
            icon="check"
            label={t('garage.proof.prove', { jet: fitted.mainJet })}
            onPress={() => setProving(true)}
            testID="ran-well"
          />
          {proving && (
            <RanWellDialog
              facts={facts}
              name={name}
              fitted={fitted}
              usualFuel={facts.fuel ?? fuelOf(basis.tune)}
              onClose={() => setProving(false)}
            />
          )}
        </>
      )}
    </Panel>
  );
}
