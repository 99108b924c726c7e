import { type ReactNode, useState } from 'react';
import { standingOf } from '../../core/answer/standing';
import { EQUIPMENT } from '../../core/records/engine';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { Later } from '../../ui/Later';
import { Message } from '../../ui/Message';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { useWide } from '../../ui/theme';
import { EngineDialog } from '../../widgets/engines/EngineDialog';
import type { OwnEngine } from '../../widgets/engines/peers';
import { FittedDialog } from '../../widgets/karts/FittedDialog';
import { FittedPlate } from '../../widgets/karts/FittedPlate';
import { inOneLine, otherPartsText, runningTimeText, typeText } from '../../widgets/karts/names';
import { Page } from '../../widgets/Page';
import { useFormat } from '../../widgets/useFormat';
import { Cautions } from './Cautions';
import { Learning } from './Learning';
import { Proofs } from './Proofs';
import { RunList } from './RunList';

export function Gone() {
  const { t } = useTranslation();
  return (
    <Page title={t('tabs.garage')}>
      <Message icon="search" title={t('garage.gone')} />
    </Page>
  );
}

type Props = {
  facts: OwnEngine;
  title: string;
  actions?: ReactNode;
  /** After those for the fitted parts and the engine. */
  rows?: ReactNode;
  /** What can be done with it. */
  tools: ReactNode;
  testID: string;
  /** At the end of the page. */
  children: ReactNode;
};

/** All that belongs to an engine, whether it is in a kart or on the shelf. */
export function EnginePage({ facts, rows, tools, children, ...page }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWide();
  const { fitted } = standingOf(facts, useModel());
  const [open, setOpen] = useState<'fitted' | 'engine' | null>(null);
  const { engine, type } = facts;
  const recorded = inOneLine(
    engine.name && t('garage.engine.named', { name: engine.name }),
    ...EQUIPMENT.map((piece) => engine[piece].trim()),
  );
  const learning = <Learning facts={facts} name={page.title} />;
  return (
    <Page {...page} help="kart" aside={wide && learning}>
      <Cautions facts={facts} />
      <Panel rows>
        <Row
          icon="parts"
          label={t('garage.fitted.title')}
          detail={fitted ? otherPartsText(fitted, format, t) : t('garage.fitted.unknown')}
          trailing={<FittedPlate facts={facts} />}
          onPress={() => setOpen('fitted')}
          testID="correct-fitted"
        />
        <Row
          icon="engine"
          label={typeText(type, t)}
          detail={`${recorded}\n${runningTimeText(facts, format, t)}`.trim() || t('garage.engine.details')}
          onPress={() => setOpen('engine')}
          testID="edit-engine"
        />
        {rows}
      </Panel>
      {tools}
      {!wide && learning}
      <Later>
        <Proofs facts={facts} name={page.title} />
        <RunList engineId={engine.id} />
      </Later>
      {children}
      {open === 'fitted' && <FittedDialog facts={facts} name={page.title} onClose={() => setOpen(null)} />}
      {open === 'engine' && <EngineDialog facts={facts} onClose={() => setOpen(null)} />}
    </Page>
  );
}
