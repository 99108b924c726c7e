import { routePath } from '../../core/routePath';
import { writeShareCode } from '../../core/sharing/shareCode';
import { useTranslation } from '../../i18n/useTranslation';
import { postNotice } from '../../state/actions/notices';
import { airAtBorder } from '../../state/example/border';
import { services } from '../../state/services';
import { useSetup } from '../../state/setups/queries';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Layout';
import { Message } from '../../ui/Message';
import { Divider, Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { Page } from '../../widgets/Page';
import { SharedHeading } from '../../widgets/SharedSetup';
import { setupName } from '../../widgets/setup/setupName';
import { useFuelName } from '../../widgets/tune/useFuelName';
import { useFormat } from '../../widgets/useFormat';
import { messageOf } from './message';
import { QR_CAPACITY, QrCode } from './QrCode';

export function ShareScreen({ setupId }: { setupId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: setup, isPending } = useSetup(setupId);
  const track = useStore((state) => state.tracks.find(({ id }) => id === setup?.trackId));
  const fuelName = useFuelName(setup);
  const page = { title: t('share.title'), help: 'sharing', testID: 'share-screen' } as const;
  if (!setup) return <Page {...page}>{!isPending && <Message icon="info" title={t('share.gone')} />}</Page>;

  const { sharing } = services();
  const shared = { ...setup, weather: airAtBorder(setup.weather), fuelName, trackName: track?.name ?? '' };
  const link = sharing.linkBase() + routePath('receive', { code: writeShareCode(shared) });

  async function send(text: string) {
    try {
      if ((await sharing.shareText(text)) === 'copied') postNotice({ text: t('share.copied') });
    } catch {
      postNotice({ text: t('share.failed') }, { tone: 'error' });
    }
  }

  return (
    <Page
      {...page}
      footer={
        <Columns>
          <Button label={t('share.sendLink')} onPress={() => send(link)} testID="share-link" />
          <Button
            kind="primary"
            icon="share"
            label={t('share.sendText')}
            onPress={() => send(messageOf(shared, link, format, t))}
            testID="share-text"
          />
        </Columns>
      }
    >
      <Panel>
        {link.length <= QR_CAPACITY && (
          <>
            <QrCode text={link} label={t('share.qr', { name: setupName(setup, t) })} />
            <Text variant="small" tone="quiet" centred>
              {t('share.scan')}
            </Text>
            <Divider />
          </>
        )}
        <SharedHeading setup={shared} />
      </Panel>
      <TextField
        label={t('share.link')}
        hint={t('share.privacy')}
        value={link}
        onChange={() => {}}
        showSoftInputOnFocus={false}
        selectTextOnFocus
        testID="link"
      />
    </Page>
  );
}
