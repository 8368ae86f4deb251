import Constants from 'expo-constants';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { colors, radii, spacing } from '../../ui/tokens';

export function AboutScreen(): ReactElement {
  const version = Constants.expoConfig?.version;
  return (
    <Sheet title="About" testID="about-screen">
      <View style={styles.introduction}>
        <Image
          aria-hidden
          source={require('../../../assets/icons/app-icon.png')}
          style={styles.icon}
        />
        <Text variant="heading" style={styles.centered}>
          Music Instrument Theory
        </Text>
        <Text color={colors.secondaryText} style={styles.centered}>
          An instrument with no wrong notes.
        </Text>
        {version ? (
          <Text testID="app-version" variant="caption" color={colors.secondaryText} selectable>
            Version {version}
          </Text>
        ) : null}
      </View>
      <Section title="Our privacy promise">
        <Card>
          <ListRow
            icon={CloudOff}
            title="No data leaves your devices"
            subtitle="Your recordings and settings stay here until you share them. The app has no servers."
          />
          <ListRow
            icon={EyeOff}
            title="Nobody is watching"
            subtitle="There are no accounts, no ads and no analytics."
          />
          <ListRow
            icon={Wifi}
            title="Connections stay local"
            subtitle="Jams and MIDI go straight to another device on your network, and only when you turn them on."
          />
        </Card>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.small, paddingTop: spacing.medium },
  icon: {
    width: 84,
    height: 84,
    marginBottom: spacing.medium,
    borderWidth: 1,
    borderColor: colors.raised,
    borderRadius: radii.large,
  },
  centered: { textAlign: 'center' },
});
