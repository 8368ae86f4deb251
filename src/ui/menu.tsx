import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from './icon-button';
import { ListRow } from './list-row';
import { ModalFrame } from './modal-frame';
import { isShortWindow, isWideWindow } from './sheet-layout';
import { Text } from './text';
import { colors, MIN_TOUCH_TARGET, spacing } from './tokens';

export interface MenuItem {
  label: string;
  detail?: string;
  icon: LucideIcon;
  onSelect: () => void;
  isDestructive?: boolean;
}

interface MenuProps {
  title: string;
  items: readonly MenuItem[];
  /** Must unmount the menu. It is called on cancel, and before an item's `onSelect`. */
  onClose: () => void;
}

/** A list of actions. It is open while it is mounted. */
export function Menu({ title, items, onClose }: MenuProps): ReactElement {
  const windowSize = useWindowDimensions();
  const isCompact = isShortWindow(windowSize);
  const [isVisible, setIsVisible] = useState(true);
  const onDismissRef = useRef<(() => void) | null>(null);

  // iOS cannot present a dialog or the share sheet until this modal is dismissed.
  function selectItem(item: MenuItem): void {
    onDismissRef.current = () => {
      onClose();
      item.onSelect();
    };
    setIsVisible(false);
  }

  return (
    <ModalFrame
      accessibilityLabel={title}
      isVisible={isVisible}
      onRequestClose={onClose}
      onPressOutside={onClose}
      position={isWideWindow(windowSize) ? 'center' : 'bottom'}
    >
      <UnmountListener callbackRef={onDismissRef} />
      <View style={[styles.header, isCompact && styles.compactHeader]}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={isCompact ? 1 : 2}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton accessibilityLabel="Cancel" icon={X} variant="secondary" onPress={onClose} />
      </View>
      <View role="menu" style={styles.items}>
        {items.map((item) => (
          <ListRow
            key={item.label}
            role="menuitem"
            title={item.label}
            subtitle={item.detail}
            leading={
              <item.icon
                aria-hidden
                size={22}
                color={item.isDestructive ? colors.danger : colors.text}
              />
            }
            trailing={null}
            onPress={() => selectItem(item)}
            style={isCompact && styles.compactItem}
          />
        ))}
      </View>
    </ModalFrame>
  );
}

/** A modal unmounts its content once it is dismissed. Its `onDismiss` is never called on Android. */
function UnmountListener({ callbackRef }: { callbackRef: { current: (() => void) | null } }): null {
  useEffect(() => () => callbackRef.current?.(), [callbackRef]);
  return null;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingTop: spacing.large,
    paddingRight: spacing.large,
    paddingLeft: spacing.section,
  },
  compactHeader: { paddingTop: spacing.medium, paddingRight: spacing.medium },
  title: { flex: 1 },
  items: { padding: spacing.medium, paddingTop: spacing.hairline },
  compactItem: { minHeight: MIN_TOUCH_TARGET, paddingVertical: spacing.small },
});
