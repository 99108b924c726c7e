import type { ComponentType } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { AirScrewDrawing } from './AirScrewDrawing';
import { ClipDrawing } from './ClipDrawing';
import type { DrawnPart } from './Cutaway';
import { PartsDrawing } from './PartsDrawing';
import { PlugDrawing } from './PlugDrawing';
import { StampDrawing } from './StampDrawing';

const DRAWINGS = {
  stamp: StampDrawing,
  parts: PartsDrawing,
  clip: ClipDrawing,
  airScrew: AirScrewDrawing,
  plug: PlugDrawing,
};

export type Subject = {
  drawing: keyof typeof DRAWINGS;
  /** The one to pick out among the `parts`. */
  part?: DrawnPart;
};

export default function DrawingSheet({ drawing, part, onClose }: Subject & { onClose: () => void }) {
  const { t } = useTranslation();
  const Drawing: ComponentType<Pick<Subject, 'part'>> = DRAWINGS[drawing];
  return (
    <Sheet
      title={t(`drawings.${drawing}.title`)}
      closeLabel={t('common.close')}
      onClose={onClose}
      testID="drawing"
    >
      <Drawing part={part} />
      <Text variant="small" tone="quiet">
        {t(`drawings.${drawing}.note`)}
      </Text>
    </Sheet>
  );
}
