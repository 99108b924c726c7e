import type { ReactNode } from 'react';
import type { Symptom } from '../../core/plan/symptomStep';
import { useTranslation } from '../../i18n/useTranslation';
import { Banner } from '../../ui/Banner';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';

/** The likely cause and its cure, then `children`, then the causes that no jet cures. */
export function Diagnosis({ band, fault, children }: Symptom & { children: ReactNode }) {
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
      {children}
      <Panel label={t('guide.notJetting')} testID="other-causes">
        <Text>{t(`guide.otherCauses.${band}.${fault}`)}</Text>
        <Text>{t('guide.everyJet')}</Text>
      </Panel>
    </>
  );
}
