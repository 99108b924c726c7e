import { View } from 'react-native';
import { BAND_RANGES } from '../../core/mixture/curve';
import { BANDS, type Band } from '../../core/records/tune';
import { useTranslation } from '../../i18n/useTranslation';
import { Inline } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { SPACE, themedStyles } from '../../ui/theme';
import { Cutaway, type DrawnPart } from './Cutaway';
import { CallOut, Figure, type Leader } from './Figure';
import { Legend } from './Legend';

type Bands = readonly [first: Band, last: Band];

const PARTS: readonly { id: DrawnPart; number: number; bands: Bands; leader: Leader }[] = [
  { id: 'mainJet', number: 1, bands: ['high', 'high'], leader: { at: [116, 306], to: [170, 268] } },
  { id: 'needle', number: 2, bands: ['mid', 'mid'], leader: { at: [262, 66], to: [190, 94] } },
  { id: 'atomizer', number: 3, bands: ['mid', 'mid'], leader: { at: [104, 62], to: [172, 170] } },
  { id: 'idleJet', number: 4, bands: ['low', 'low'], leader: { at: [232, 306], to: [209, 236] } },
  { id: 'airScrewTurns', number: 5, bands: ['low', 'low'], leader: { at: [52, 250], to: [81, 218] } },
  { id: 'floatWeight', number: 6, bands: ['low', 'mid'], leader: { at: [304, 240], to: [244, 240] } },
];

/** The throttle's travel, filled in where a part counts most. */
function Reach({ bands: [first, last] }: { bands: Bands }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { from } = BAND_RANGES[first];
  const { to } = BAND_RANGES[last];
  return (
    <Inline wrap style={styles.reach}>
      <View style={styles.travel}>
        {BANDS.map((band) => {
          const range = BAND_RANGES[band];
          const acts = range.from >= from && range.to <= to;
          return <View key={band} style={[{ flex: range.to - range.from }, acts && styles.acts]} />;
        })}
      </View>
      <Text variant="smallStrong" tone="quiet">
        {t('drawings.parts.throttle', { from, to })}
      </Text>
    </Inline>
  );
}

export function PartsDrawing({ part }: { part?: DrawnPart }) {
  const { t } = useTranslation();
  const pickedFirst = [...PARTS].sort((a, b) => Number(b.id === part) - Number(a.id === part));
  return (
    <>
      <Figure label={t('drawings.parts.picture')} height={324}>
        <Cutaway picked={part} />
        {PARTS.map(({ id, number, leader }) => (
          <CallOut key={id} number={number} {...leader} picked={id === part} />
        ))}
      </Figure>
      {pickedFirst.map(({ id, number, bands }) => (
        <Legend
          key={id}
          number={number}
          name={t(`terms.field.${id}`)}
          text={t(`drawings.parts.${id}`)}
          picked={id === part}
        >
          <Reach bands={bands} />
        </Legend>
      ))}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  reach: { marginTop: SPACE.xs },
  travel: {
    width: 120,
    height: 12,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.panel,
  },
  acts: { backgroundColor: colours.ink },
}));
