import Trash from 'lucide-react-native/icons/trash-2';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { BUTTON_COLORS } from '../../ui/button';
import { Text } from '../../ui/text';
import { colors, spacing } from '../../ui/tokens';

interface SwipeToDeleteProps {
  /** `true` from the start of a swipe until after the events of its release. */
  onSwipingChange: (isSwiping: boolean) => void;
  /** Called when a swipe to the left is completed. The row then slides back. */
  onRequestDelete: () => void;
  children: ReactNode;
}

const ACTION_WIDTH = 96;

export function SwipeToDelete({
  onSwipingChange,
  onRequestDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function finishSwipe(): void {
    swipeableRef.current?.close();
    onRequestDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableWillClose={() => setTimeout(() => onSwipingChange(false), 0)}
      onSwipeableWillOpen={finishSwipe}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

/** Screen readers and keyboards delete through the row's menu. */
function renderDeleteAction(): ReactElement {
  const { backgroundColor, color } = BUTTON_COLORS.destructive;
  return (
    <View aria-hidden style={[styles.action, { backgroundColor }]}>
      <Trash size={20} color={color} />
      <Text variant="caption" color={color} allowFontScaling={false}>
        Delete
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { backgroundColor: colors.surface },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.hairline,
    width: ACTION_WIDTH,
  },
});
