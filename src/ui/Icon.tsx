import { memo } from 'react';
import { ICONS, type IconName } from './icons';
import { type Tone, useColours } from './theme';

type Props = { name: IconName; tone?: Tone; size?: number };

const FIXED = { flexShrink: 0, overflow: 'visible' } as const;

/** Always decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({ name, tone = 'ink', size = 22 }: Props) {
  const Glyph = ICONS[name];
  return <Glyph aria-hidden color={useColours()[tone]} size={size} strokeWidth={2.25} style={FIXED} />;
});
