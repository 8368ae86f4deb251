import { useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import packageLicenses from '../../../generated/licenses.json';
import soundBankLicense from '../../../generated/sound-bank/license.json';
import { SectionTitle } from '../../ui/section';
import { Sheet, useSheetContentStyle } from '../../ui/sheet';
import { spacing } from '../../ui/tokens';
import { LicenseRow, type License } from './license-row';

const LICENSE_SECTIONS: { title: string; data: License[] }[] = [
  { title: 'Sound bank', data: [soundBankLicense] },
  { title: 'Fonts', data: packageLicenses.fonts },
  { title: 'Libraries', data: packageLicenses.libraries },
];

export function LicensesScreen(): ReactElement {
  const contentStyle = useSheetContentStyle();
  const [expandedEntries, setExpandedEntries] = useState<License[]>([soundBankLicense]);

  function toggleEntry(entry: License): void {
    setExpandedEntries((entries) =>
      entries.includes(entry) ? entries.filter((other) => other !== entry) : [...entries, entry],
    );
  }

  return (
    <Sheet title="Licences" testID="licenses-screen" isScrollable={false}>
      <SectionList
        sections={LICENSE_SECTIONS}
        extraData={expandedEntries}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionTitle title={section.title} />
          </View>
        )}
        renderSectionFooter={() => <View style={styles.sectionFooter} />}
        renderItem={({ item }) => (
          <LicenseRow
            entry={item}
            isExpanded={expandedEntries.includes(item)}
            onToggle={() => toggleEntry(item)}
          />
        )}
        stickySectionHeadersEnabled={false}
        indicatorStyle="white"
        contentContainerStyle={contentStyle}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingBottom: spacing.medium },
  sectionFooter: { height: spacing.large },
});
