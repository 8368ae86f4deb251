import { useFonts } from 'expo-font';
import AppWindow from 'lucide-react-native/icons/app-window';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONT_ASSETS } from '../../src/ui/font-assets';
import { StatusView } from '../../src/ui/status-view';
import { colors } from '../../src/ui/tokens';

export function SecondWindowScreen(): ReactElement {
  useFonts(FONT_ASSETS);
  return (
    <View role="main" style={styles.screen}>
      <StatusView
        testID="second-window-message"
        kind="empty"
        icon={AppWindow}
        title="Music Instrument Theory is open in another window"
        message="Play there, or close that window to carry on here."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
});
