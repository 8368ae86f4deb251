import type { ReactElement } from 'react';
import { Text, type TextProps } from '../../../ui/text';

/** Play's controls have fixed sizes, so that ten fingers always find them. */
export const MAX_SURFACE_FONT_SCALE = 1.3;

/** A one-line label that follows the system's font size as far as its control has room. */
export function SurfaceText(textProps: TextProps): ReactElement {
  return (
    <Text
      variant="label"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_SURFACE_FONT_SCALE}
      {...textProps}
    />
  );
}
