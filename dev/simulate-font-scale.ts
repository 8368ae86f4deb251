import type { ReactNode, Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** The object that `forwardRef` returns, which a browser's `Text` and `TextInput` are. */
interface ForwardRefComponent {
  render: (props: TextProps & { dataSet?: object }, ref: Ref<unknown>) => ReactNode;
}

/**
 * A browser's `fontScale` is always 1 and its `Text` ignores the font scaling props. This makes both
 * follow the CSS variable `--font-scale` of the `html` element, as they follow a phone's text size.
 */
export function simulateFontScale(): void {
  updateWindowFontScale();
  Dimensions.addEventListener('change', updateWindowFontScale);
  for (const component of [Text, TextInput]) {
    applyFontScale(component as unknown as ForwardRefComponent);
  }
}

function updateWindowFontScale(): void {
  const fontScale = document.documentElement.style.getPropertyValue('--font-scale');
  Dimensions.get('window').fontScale = Number(fontScale || 1);
}

function applyFontScale(component: ForwardRefComponent): void {
  const { render } = component;
  component.render = (props, ref) => {
    const { allowFontScaling = true, maxFontSizeMultiplier, adjustsFontSizeToFit, style } = props;
    if (!allowFontScaling) return render(props, ref);

    const multiplier = `min(var(--font-scale, 1), ${maxFontSizeMultiplier || 'infinity'})`;
    const scaleLength = (points?: number): string | undefined =>
      points === undefined ? undefined : `calc(${points}px * ${multiplier})`;
    const { fontSize, lineHeight } = StyleSheet.flatten(style);
    const scaledStyle: object = {
      fontSize: scaleLength(fontSize),
      lineHeight: scaleLength(lineHeight),
    };
    return render(
      { ...props, style: [style, scaledStyle], dataSet: { adjustsFontSizeToFit } },
      ref,
    );
  };
}
