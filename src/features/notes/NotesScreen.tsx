import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { SearchField } from '@/components/forms/SearchField';
import { EmptyState, NoResults } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent, StackScreen, Toolbar } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { listNotes } from '@/database/repositories/noteRepository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePageLimit } from '@/hooks/usePageLimit';

import { NoteGrid } from './NoteGrid';

export function NotesScreen() {
  const { navigate } = useNavigation();
  const [isSearching, setIsSearching] = useState(false);
  const [searchText, setSearchText] = useState('');
  const { limit, loadNextPage } = usePageLimit(searchText);
  const query = useDatabaseQuery({
    key: ['notes', searchText, limit],
    topics: ['note'],
    keepsPreviousData: true,
    read: (db) => listNotes(db, { searchText, limit }),
  });
  const addNote = () => navigate('NoteEdit', {});

  function toggleSearch() {
    setIsSearching(!isSearching);
    setSearchText('');
  }

  const emptyState = (
    <EmptyState
      icon={StickyNote}
      color="blue"
      title="No notes yet"
      hint="Jot it down before it slips away."
      action={{ label: 'Add note', onPress: addNote }}
    />
  );

  return (
    <StackScreen
      title="Notes"
      headerActions={
        <IconButton
          icon={isSearching ? X : Search}
          label={isSearching ? 'Close search' : 'Search notes'}
          onPress={toggleSearch}
        />
      }
    >
      {isSearching && (
        <Toolbar>
          <VStack isFlexible>
            <SearchField
              label="Find a note"
              autoFocus
              value={searchText}
              onChange={setSearchText}
            />
          </VStack>
        </Toolbar>
      )}
      <QueryView query={query}>
        {(notes) =>
          notes.length > 0 ? (
            <NoteGrid notes={notes} onEndReached={() => loadNextPage(notes.length)} />
          ) : (
            <ScrollContent>
              {searchText === '' ? emptyState : <NoResults hint="Try another word." />}
            </ScrollContent>
          )
        }
      </QueryView>
      <Fab label="New note" onPress={addNote} />
    </StackScreen>
  );
}
