import { changesBetween } from '../../core/mixture/changes';
import { isSameType } from '../../core/records/pick';
import type { Setup } from '../../core/records/setup';
import { isSameTune, proofsOf } from '../../core/setupProofs';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { proveAgain } from '../../state/setups/setups';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { changeText } from '../../widgets/tune/valueText';
import { useFormat } from '../../widgets/useFormat';

/** Says how a setup differs from what was proven with it, for as long as it does. */
export function ProofNote({ setup }: { setup: Setup }) {
  const { t } = useTranslation();
  const format = useFormat();
  const model = useModel();
  const proof = useStore(({ paddock }) =>
    proofsOf(setup.id, paddock).find((each) => !isSameTune(each, setup)),
  );
  if (!proof) return null;
  const changes = changesBetween(proof, setup, null, model).map((change) => changeText(change, format, t));
  return (
    <Banner
      tone="caution"
      testID="differs-from-proof"
      title={t('setup.differsFromProof')}
      text={[...changes, t('setup.proofStands')].join('\n')}
    >
      {(proof.kind === 'reference' || isSameType(proof, setup)) && (
        <Button
          compact
          label={t('setup.confirmAgain')}
          onPress={() => proveAgain(setup.id, { text: t('setup.provenAgain') })}
          testID="confirm-reference"
        />
      )}
    </Banner>
  );
}
