import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { getElement } from '../../../base/get-element';
import { stepInversion } from '../../../settings/settings-actions';
import { MAX_INVERSION } from '../../../theory/voicing';
import { colors, radii, spacing } from '../../../ui/tokens';
import { useKeyLabels } from '../../keyboard/use-key-labels';
import { useServices } from '../../services-context';
import { getRectStyle, splitIntoColumns, type Rect } from '../layout/rect';
import { SurfaceButton } from '../surface/surface-button';
import { CaptionedValue } from '../captioned-value';

const INVERSION_NAMES = ['Root', '1st', '2nd', '3rd'];

export function InversionControl({ rect }: { rect: Rect }): ReactElement {
  const { settings } = useServices();
  const { inversion } = useSnapshot(settings.state);
  const getKeyLabel = useKeyLabels();
  const name = getElement(INVERSION_NAMES, inversion);
  const halves = splitIntoColumns(rect, 2, 0);

  return (
    <>
      <View aria-hidden style={[getRectStyle(rect), styles.card]}>
        <CaptionedValue value={name} caption="Inversion" />
      </View>
      <SurfaceButton
        testID="inversion-down"
        accessibilityLabel={`Inversion down, now ${name}`}
        aria-disabled={inversion === 0}
        rect={getElement(halves, 0)}
        onPress={() => stepInversion(settings, -1)}
        style={[styles.half, styles.leftHalf]}
      >
        <ChevronDown aria-hidden size={20} color={inversion === 0 ? colors.border : colors.text} />
      </SurfaceButton>
      <SurfaceButton
        testID="inversion-up"
        accessibilityLabel={`Inversion up, now ${name}`}
        aria-disabled={inversion === MAX_INVERSION}
        rect={getElement(halves, 1)}
        keyLabel={getKeyLabel('ArrowUp')}
        onPress={() => stepInversion(settings, 1)}
        style={[styles.half, styles.rightHalf]}
      >
        <ChevronUp
          aria-hidden
          size={20}
          color={inversion === MAX_INVERSION ? colors.border : colors.text}
        />
      </SurfaceButton>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.medium,
    backgroundColor: colors.surface,
  },
  half: { paddingHorizontal: spacing.small, backgroundColor: 'transparent' },
  leftHalf: { justifyContent: 'flex-start' },
  rightHalf: { justifyContent: 'flex-end' },
});
