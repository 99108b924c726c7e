import { Fragment } from 'react';
import type { PackList } from '../../core/plan/packList';
import { useTranslation } from '../../i18n/useTranslation';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';
import { ShortageBanner } from '../karts/Shortages';
import { packTexts } from './packText';

/** `span` names the air that they are for. */
export function PackLists({ lists, span }: { lists: readonly PackList[]; span: string }) {
  const { t } = useTranslation();
  return packTexts(lists, span, t).map(({ family, pack, missing, shortages }) => (
    <Fragment key={family}>
      <Text variant="heading" testID="jets-to-pack" aria-live="polite">
        {pack}
      </Text>
      {missing && <Banner tone="caution" text={missing} testID="jets-missing" />}
      {shortages.map((shortage) => (
        <ShortageBanner key={shortage.jet} shortage={shortage} />
      ))}
    </Fragment>
  ));
}
