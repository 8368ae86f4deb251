import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from './button';
import { ListRow } from './list-row';
import { ModalFrame } from './modal-frame';
import { isWideWindow } from './sheet-layout';
import { Text } from './text';
import { colors, spacing } from './tokens';

export interface MenuItem {
  label: string;
  detail?: string;
  icon: LucideIcon;
  onSelect: () => void;
  isDestructive?: boolean;
  testID?: string;
}

interface MenuProps {
  title: string;
  items: readonly MenuItem[];
  /** Must unmount the menu. It is called on cancel, and before an item's `onSelect`. */
  onClose: () => void;
  testID?: string;
}

/** A list of actions. It is open while it is mounted. */
export function Menu({ title, items, onClose, testID }: MenuProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [isVisible, setIsVisible] = useState(true);
  const afterDismissal = useRef<(() => void) | null>(null);

  // iOS cannot present a dialog or the share sheet until this modal is dismissed.
  function selectItem(item: MenuItem): void {
    afterDismissal.current = () => {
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
      testID={testID}
    >
      <UnmountListener callbackRef={afterDismissal} />
      <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View role="menu" style={styles.items}>
        {items.map((item) => (
          <ListRow
            key={item.label}
            testID={item.testID}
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
          />
        ))}
      </View>
      <Button label="Cancel" onPress={onClose} style={styles.cancel} />
    </ModalFrame>
  );
}

/** A modal unmounts its content once it is dismissed. Its `onDismiss` is never called on Android. */
function UnmountListener({ callbackRef }: { callbackRef: { current: (() => void) | null } }): null {
  useEffect(() => () => callbackRef.current?.(), [callbackRef]);
  return null;
}

const styles = StyleSheet.create({
  title: { margin: spacing.section, marginBottom: spacing.medium },
  items: { paddingHorizontal: spacing.medium },
  cancel: { margin: spacing.large, marginTop: spacing.medium },
});
