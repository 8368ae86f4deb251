import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Compass from 'lucide-react-native/icons/compass';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getElement } from '../../../base/get-element';
import { colors, MIN_TOUCH_TARGET, radii, spacing } from '../../../ui/tokens';
import { openSheet } from '../../open-sheet';
import { useServices } from '../../services-context';
import { replayTour } from '../../tour/replay-tour';
import { expandRect, getBottom, getRight, splitIntoRows, type Rect } from '../layout/rect';
import { LAYERS } from '../surface/pointer-tracker';
import { SurfaceButton } from '../surface/surface-button';
import { SurfacePanel } from '../surface/surface-panel';
import { SurfaceText } from '../surface/surface-text';
import { BarButton } from './bar-button';

const MENU_WIDTH = 220;

export function HelpMenu({ rect }: { rect: Rect }): ReactElement {
  const { settings } = useServices();
  const [isOpen, setOpen] = useState(false);
  const closeMenu = useCallback(() => setOpen(false), []);

  const items = [
    {
      testID: 'help-tour',
      label: 'Take the Tour',
      Icon: Compass,
      onSelect: () => replayTour(settings),
    },
    {
      testID: 'help-shortcuts',
      label: 'Keyboard Shortcuts',
      Icon: Keyboard,
      onSelect: () => openSheet('/shortcuts'),
    },
  ];
  const menuRect = {
    x: getRight(rect) - MENU_WIDTH,
    y: getBottom(rect) + spacing.small,
    width: MENU_WIDTH,
    height: items.length * MIN_TOUCH_TARGET + 2 * spacing.small,
  };
  const itemRects = splitIntoRows(expandRect(menuRect, -spacing.small), items.length, 0);

  return (
    <>
      <BarButton
        testID="help-button"
        accessibilityLabel="Help"
        aria-expanded={isOpen}
        icon={CircleQuestionMark}
        rect={rect}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && <SurfacePanel rect={menuRect} exemptRects={[rect]} onDismiss={closeMenu} />}
      {isOpen &&
        items.map(({ testID, label, Icon, onSelect }, index) => (
          <SurfaceButton
            key={testID}
            testID={testID}
            accessibilityLabel={label}
            rect={getElement(itemRects, index)}
            layer={LAYERS.overlayButton}
            onPress={() => {
              closeMenu();
              onSelect();
            }}
            style={styles.item}
          >
            <Icon aria-hidden size={18} color={colors.text} />
            <SurfaceText>{label}</SurfaceText>
          </SurfaceButton>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  item: { justifyContent: 'flex-start', gap: 10, paddingHorizontal: 10, borderRadius: radii.small },
});
