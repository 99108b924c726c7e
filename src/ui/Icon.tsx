import { memo } from 'react';
import { View } from 'react-native';
import { ICONS, type IconName } from './icons';
import { type Tone, useColours } from './theme';

type Props = { name: IconName; tone?: Tone; size?: number };

/** Always decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({ name, tone = 'ink', size = 22 }: Props) {
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph color={useColours()[tone]} size={size} strokeWidth={2.25} />
    </View>
  );
});
