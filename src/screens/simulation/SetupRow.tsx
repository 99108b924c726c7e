import { memo } from 'react';
import { View } from 'react-native';
import { airDensityOf } from '../../core/air/density';
import { isSample } from '../../core/records/reading';
import type { Setup } from '../../core/records/setup';
import { isSameTune, proofsOf } from '../../core/setupProofs';
import { useTranslation } from '../../i18n/useTranslation';
import { services } from '../../state/services';
import { useStore } from '../../state/store';
import { IconButton } from '../../ui/Button';
import { LineSample, type Pen } from '../../ui/chart/lines';
import { Flag } from '../../ui/Flag';
import { Icon } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/Layout';
import { Plate } from '../../ui/Plate';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, themedStyles } from '../../ui/theme';
import { LeanFlag } from '../../widgets/mixture/LeanFlag';
import { AirFlags } from '../../widgets/setup/AirFlags';
import { ReferenceDelta } from '../../widgets/setup/ReferenceDelta';
import { setupName } from '../../widgets/setup/setupName';
import { useJudgement } from '../../widgets/setup/useJudgement';
import { engineName, needleText } from '../../widgets/tune/names';
import { useFormat } from '../../widgets/useFormat';

type Props = { setup: Setup; pen?: Pen; tag?: string; onMenu: (setup: Setup) => void };

/** Apart from the row, which then is not drawn again each time that its kart is refitted. */
function Warnings({ setup }: Pick<Props, 'setup'>) {
  const { t } = useTranslation();
  const differs = useStore(({ paddock }) =>
    proofsOf(setup.id, paddock).some((proof) => !isSameTune(proof, setup)),
  );
  return (
    <>
      <LeanFlag judgement={useJudgement(setup)} />
      {differs && <Flag tone="caution" text={t('setup.differsFromProof')} testID="flag-differs" />}
    </>
  );
}

export const SetupRow = memo(function SetupRow({ setup, pen, tag, onMenu }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const track = useStore((state) => state.tracks.find(({ id }) => id === setup.trackId)?.name);
  const name = setupName(setup, t);
  const place = [setup.name ? engineName(setup, t) : format.dateTime(setup.createdAt), track];

  return (
    <View style={styles.row}>
      <Tap
        testID="setup-row"
        onPress={() => services().navigator.open('setup', { setupId: setup.id })}
        onLongPress={() => onMenu(setup)}
        style={styles.content}
      >
        <Stack gap="xs" style={styles.lead}>
          <Plate size="small" value={String(setup.mainJet)} plain />
          {pen !== undefined && <LineSample pen={pen} tag={tag} />}
          {setup.hidden && <Icon name="hide" tone="quiet" size={18} />}
        </Stack>
        <Stack gap="none" grow>
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" tone="quiet" numberOfLines={1}>
            {place.filter(Boolean).join(' · ')}
          </Text>
          <Text variant="small" tone="quiet">
            {needleText(setup, t)} · {format.quantity('airDensity', airDensityOf(setup.weather))}
          </Text>
          <Inline wrap style={styles.status}>
            {setup.isReference ? (
              <Inline gap="xs">
                <Icon name="reference" size={18} />
                <Text variant="strong" testID="reference-mark">
                  {t('terms.reference')}
                </Text>
              </Inline>
            ) : (
              <ReferenceDelta tune={setup} />
            )}
            {setup.hidden && (
              <Text variant="small" tone="quiet">
                {t('home.hidden')}
              </Text>
            )}
          </Inline>
          <Warnings setup={setup} />
          <AirFlags
            weather={setup.weather}
            restsOnSample={setup.advised !== null && isSample(setup.advised.basis.tune.weather)}
          />
        </Stack>
      </Tap>
      <IconButton
        icon="more"
        label={t('common.moreFor', { name })}
        onPress={() => onMenu(setup)}
        testID="setup-menu"
      />
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    backgroundColor: colours.panel,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
  content: { flex: 1, flexDirection: 'row', gap: SPACE.m, padding: SPACE.m, paddingRight: 0 },
  lead: { alignItems: 'center' },
  status: { rowGap: 0 },
}));
