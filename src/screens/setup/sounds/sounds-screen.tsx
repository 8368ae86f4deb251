import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { Notice } from '../../../ui/notice';
import { Sheet, useSheetContentStyle } from '../../../ui/sheet';
import { StatusView } from '../../../ui/status-view';
import { TextField } from '../../../ui/text-field';
import { spacing } from '../../../ui/tokens';
import { useServices } from '../../services-context';
import { FavoriteSounds } from './favorite-sounds';
import { searchSounds } from './search-sounds';
import { SoundFamily } from './sound-family';
import { useSoundSelection } from './use-sound-selection';

const MAX_QUERY_LENGTH = 60;

export function SoundsScreen(): ReactElement {
  const { hasBankFailed } = useSnapshot(useServices().soundEngine.state);
  const selection = useSoundSelection();
  const contentStyle = useSheetContentStyle();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const clearQuery = (): void => setQuery('');

  const listHeader = (
    <View style={styles.sections}>
      {hasBankFailed && (
        <Notice
          testID="bank-failed-notice"
          icon={TriangleAlert}
          title="The sounds couldn’t load"
          message="You hear a plain tone for now. Pick your sound again to retry."
        />
      )}
      <FavoriteSounds selection={selection} />
    </View>
  );

  return (
    <Sheet title="Sounds" testID="sounds-screen" isScrollable={false}>
      <View style={styles.search}>
        <TextField
          testID="sound-search"
          label="Search sounds"
          isLabelHidden
          placeholder="Search sounds"
          icon={Search}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            query !== '' && (
              <IconButton
                accessibilityLabel="Clear search"
                icon={X}
                variant="plain"
                onPress={clearQuery}
              />
            )
          }
        />
      </View>
      <FlatList
        // A new list starts at the top, where the results are.
        key={isSearching ? 'results' : 'all'}
        data={searchSounds(query)}
        extraData={selection}
        keyExtractor={(family) => family.name}
        renderItem={({ item }) => <SoundFamily family={item} selection={selection} />}
        initialNumToRender={isSearching ? 8 : 1}
        ListHeaderComponent={isSearching ? null : listHeader}
        ListEmptyComponent={
          <StatusView
            testID="no-sounds-found"
            kind="empty"
            icon={SearchX}
            title="No sound has that name"
            message="Try a word like piano, guitar or flute."
          >
            <Button label="Show all sounds" onPress={clearQuery} />
          </StatusView>
        }
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        contentContainerStyle={[contentStyle, styles.sections]}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.large, paddingBottom: spacing.large },
  sections: { gap: spacing.section },
});
