import { useState } from 'react';
import type { Setup } from '../../core/records/setup';
import type { RouteParams } from '../../core/routes';
import { isSameTune } from '../../core/setupProofs';
import { useTranslation } from '../../i18n/useTranslation';
import { services } from '../../state/services';
import { useLookForDraft } from '../../state/setups/draft';
import { useSetup } from '../../state/setups/queries';
import { useStore } from '../../state/store';
import { Button, IconButton } from '../../ui/Button';
import { Later } from '../../ui/Later';
import { Columns } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { AirValues } from '../../widgets/air/AirValues';
import { vehicleOf } from '../../widgets/karts/names';
import { MixturePreview } from '../../widgets/mixture/MixturePreview';
import { Page } from '../../widgets/Page';
import { MissingSetup } from '../../widgets/setup/MissingSetup';
import { EnginePanel, TrackPanel } from '../../widgets/setup/SetupFacts';
import { SetupMenu } from '../../widgets/setup/SetupMenu';
import { setupName } from '../../widgets/setup/setupName';
import { useReference } from '../../widgets/setup/useReference';
import { ChangeLog } from './ChangeLog';
import { Notes } from './Notes';
import { Summary } from './Summary';

function Curves({ setup }: { setup: Setup }) {
  const { t } = useTranslation();
  const reference = useReference();
  const isProof = setup.isReference && reference && isSameTune(setup, reference);
  const named = (tune: Setup) => ({ name: setupName(tune, t), tune });
  return (
    <Panel>
      <MixturePreview
        subject={
          isProof ? null : setup.isReference ? { name: t('wizard.edited'), tune: setup } : named(setup)
        }
        against={reference && named(reference)}
      />
    </Panel>
  );
}

export function SetupScreen({ setupId }: RouteParams['setup']) {
  const { t } = useTranslation();
  const { data: setup, isPending } = useSetup(setupId);
  const track = useStore((state) => state.tracks.find(({ id }) => id === setup?.trackId));
  const kart = useStore((state) => state.karts.find(({ id }) => id === setup?.kartId));
  const [menuOpen, setMenuOpen] = useState(false);
  useLookForDraft();
  if (!setup) return <MissingSetup loading={isPending} />;

  const { navigator } = services();
  return (
    <Page
      title={setupName(setup, t)}
      help="setup"
      testID="setup"
      actions={
        <IconButton
          icon="more"
          label={t('common.more')}
          onPress={() => setMenuOpen(true)}
          testID="open-menu"
        />
      }
      aside={
        <>
          <Summary setup={setup} />
          <Curves setup={setup} />
        </>
      }
      footer={
        <Columns>
          <Button
            icon="edit"
            label={t('common.edit')}
            onPress={() => navigator.open('wizard', { setupId })}
            testID="edit"
          />
          <Button
            kind="primary"
            icon="air"
            label={t('adapt.title')}
            onPress={() => navigator.open('adapt', { setupId })}
            testID="adapt"
          />
        </Columns>
      }
    >
      <Later>
        <Panel rows>
          <Row
            icon="chart"
            label={t('setup.jetChart')}
            onPress={() => navigator.open('jetChart', { setupId })}
            testID="open-jet-chart"
          />
          <Row
            icon="compare"
            label={t('setup.compare')}
            onPress={() => navigator.open('compare', { setupIds: setupId })}
            testID="compare-setup"
          />
          <Row
            icon="share"
            label={t('setup.share')}
            onPress={() => navigator.open('share', { setupId })}
            testID="share-setup"
          />
          {kart && (
            <Row
              icon="garage"
              label={kart.name}
              detail={t(`tune.vehicle.${vehicleOf(setup)}`)}
              onPress={() => navigator.open('kart', { kartId: kart.id })}
              testID="open-kart"
            />
          )}
        </Panel>
        <Panel label={t('setup.air')}>
          <AirValues weather={setup.weather} />
        </Panel>
        <EnginePanel setup={setup} />
        <TrackPanel
          name={track?.name}
          lengthM={track?.lengthM ?? null}
          lapTimeS={setup.lapTimeS}
          maxSpeedKmh={setup.maxSpeedKmh}
        />
        <Notes setupId={setupId} />
        <ChangeLog setupId={setupId} />
      </Later>
      {menuOpen && (
        <SetupMenu
          setup={setup}
          onClose={() => setMenuOpen(false)}
          onDeleted={navigator.back}
          onDuplicated={(copyId) => navigator.open('setup', { setupId: copyId })}
        />
      )}
    </Page>
  );
}
