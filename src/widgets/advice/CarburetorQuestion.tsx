import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../../ui/Button';
import { Columns, Inline } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { DrawingButton } from '../drawings/DrawingButton';
import { carburetorName } from '../tune/names';

type Props = {
  /** The main jet that goes with each answer, where the box has one. */
  jetFor: (evo: boolean) => number | undefined;
  onName: (evo: boolean) => void;
  disabled: boolean;
};

/** A Rotax baseline's jet is kept by naming the carburetor, since an Evo jet would seize the older one. */
export function CarburetorQuestion({ jetFor, onName, disabled }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Inline gap="none" style={{ justifyContent: 'center', alignItems: 'flex-end' }}>
        <Text variant="smallStrong">{t('advice.nameCarburetor')}</Text>
        <DrawingButton drawing="stamp" />
      </Inline>
      <Columns>
        {[true, false].map((evo) => {
          const jet = jetFor(evo);
          return (
            <Button
              key={String(evo)}
              label={t('advice.carburetorJet', { carburetor: carburetorName(evo, t), jet: jet ?? '—' })}
              disabled={disabled || !jet}
              onPress={() => onName(evo)}
              testID={`confirm-evo-${evo}`}
            />
          );
        })}
      </Columns>
    </>
  );
}
