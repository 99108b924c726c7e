import type { TFunction } from 'i18next';
import type { Track } from '../../core/records/track';
import type { Format } from '../../i18n/format';

export const altitudeText = ({ altitudeM }: Pick<Track, 'altitudeM'>, format: Format, t: TFunction) =>
  altitudeM === null ? t('tracks.noAltitude') : format.quantity('altitudeM', altitudeM);
