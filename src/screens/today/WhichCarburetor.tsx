import type { Engine } from '../../core/records/engine';
import { useTranslation } from '../../i18n/useTranslation';
import { updateEngine } from '../../state/engines/engines';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/Layout';
import { DrawingButton } from '../../widgets/drawings/DrawingButton';
import { carburetorName } from '../../widgets/tune/names';

/** An Evo jet is 40% lean in the older carburetor, and a baseline cannot know which one this is. */
export function WhichCarburetor({ engine: { id, evo }, name }: { engine: Engine; name: string }) {
  const { t } = useTranslation();
  const carburetor = carburetorName(!evo, t);
  const swap = () =>
    updateEngine(id, { evo: !evo }, { text: t('today.carburetorSet', { name, carburetor }) });
  return (
    <Banner
      tone="caution"
      text={t('today.whichCarburetor', { carburetor: carburetorName(evo, t) })}
      testID="which-carburetor"
    >
      <Inline>
        <Button compact label={t('today.mineIs', { carburetor })} onPress={swap} testID="other-carburetor" />
        <DrawingButton drawing="stamp" />
      </Inline>
    </Banner>
  );
}
