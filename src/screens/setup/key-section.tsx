import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { formatNoteName } from '../../theory/note-names';
import { getTonicName } from '../../theory/scales';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { colors, MIN_TOUCH_TARGET, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useServices } from '../services-context';

const WHITE_KEYS = [0, 2, 4, 5, 7, 9, 11];
const KEYS = Array.from({ length: 12 }, (_, key) => key);
const KEY_HEIGHT = 48;

/** The twelve keys laid out as on a piano, in pitch order for the keyboard and screen readers. */
export function KeySection(): ReactElement {
  const { settings } = useServices();
  const { key: selectedKey, scale, overrideSource } = useSnapshot(settings.state);
  return (
    <Section title="Key">
      <View role="radiogroup" aria-label="Key" style={styles.keyboard}>
        {KEYS.map((key) => {
          const name = formatNoteName(getTonicName({ key, scale }));
          const isSelected = key === selectedKey;
          const isWhiteKey = WHITE_KEYS.includes(key);
          const column = isWhiteKey ? WHITE_KEYS.indexOf(key) : WHITE_KEYS.indexOf(key - 1) + 0.5;
          return (
            <Touchable
              key={key}
              testID={`key-option-${key}`}
              role="radio"
              accessibilityLabel={name}
              isChecked={isSelected}
              isDisabled={overrideSource !== null}
              onPress={() => settings.updateSettings({ key })}
              style={[
                styles.key,
                {
                  left: `${(100 * column) / WHITE_KEYS.length}%`,
                  top: isWhiteKey ? KEY_HEIGHT : 0,
                },
              ]}
            >
              <View
                style={[
                  styles.keyCap,
                  isWhiteKey && styles.whiteKeyCap,
                  isSelected && styles.selectedKeyCap,
                ]}
              >
                <Text
                  variant="label"
                  maxFontSizeMultiplier={1.5}
                  color={isSelected ? colors.inverseText : colors.text}
                >
                  {name}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  // On a 320 pt screen it extends into the margins, to keep each key a full touch target.
  keyboard: {
    alignSelf: 'center',
    width: '101%',
    minWidth: WHITE_KEYS.length * MIN_TOUCH_TARGET,
    height: 2 * KEY_HEIGHT,
  },
  key: {
    position: 'absolute',
    width: `${100 / WHITE_KEYS.length}%`,
    height: KEY_HEIGHT,
    padding: spacing.hairline,
    borderRadius: radii.medium,
  },
  keyCap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.surface,
  },
  whiteKeyCap: { backgroundColor: colors.raised },
  selectedKeyCap: { backgroundColor: colors.text },
});
