import type { ReactElement } from 'react';
import { View } from 'react-native';

export function PlayScreen(): ReactElement {
  return <View testID="strip" style={{ flex: 1 }} />;
}
