import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { PerBand } from '../../core/mixture/curve';
import { BANDS } from '../../core/records/tune';
import { mixtureSide } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { Inline, Stack } from '../../ui/Layout';
import { Text, type TextVariant } from '../../ui/Text';
import { useFormat } from '../useFormat';
import { mixtureText } from './mixtureText';

type Props = {
  pct: number | null;
  /** Given for a difference at full throttle, which is then said in jet sizes first. */
  mainJet?: number;
  variant?: TextVariant;
  centred?: boolean;
  testID?: string;
};

/** A richness difference in its colour and with its word; a dash when there is nothing to compare with. */
export const Delta = memo(function Delta({ pct, mainJet, variant = 'strong', ...rest }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const side = pct === null ? 'same' : mixtureSide(pct);
  return (
    <Text {...rest} variant={variant} tone={side === 'same' ? 'quiet' : side}>
      {pct === null ? '—' : mainJet ? mixtureText(mainJet, pct, format, t) : format.mixture(pct)}
    </Text>
  );
});

/** The difference in each throttle band. Test ids are `delta-low`, `delta-mid` and `delta-high`. */
export function BandDeltas({ deltas }: { deltas: PerBand | null }) {
  const { t } = useTranslation();
  return (
    <Inline gap="xs" style={styles.bands}>
      {BANDS.map((band) => (
        <Stack key={band} gap="none" grow accessible>
          <Text variant="label" tone="quiet" centred>
            {t(`terms.band.${band}`)}
          </Text>
          <Delta pct={deltas?.[band] ?? null} centred testID={`delta-${band}`} />
        </Stack>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ bands: { alignItems: 'flex-start' } });
