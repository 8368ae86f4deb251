import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from './list-row';
import { colors, radii } from './tokens';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message: string;
  testID?: string;
}

/** A condition that limits the content around it, for as long as it lasts. */
export function Notice({ icon: Icon, title, message, testID }: NoticeProps): ReactElement {
  return (
    <View testID={testID} role="status" style={styles.notice}>
      <ListRow
        leading={<Icon aria-hidden size={22} color={colors.warning} />}
        title={title}
        subtitle={message}
        style={styles.row}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.large, backgroundColor: colors.warningTint },
  row: { backgroundColor: 'transparent' },
});
