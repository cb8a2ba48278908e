import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { SearchField } from '@/components/forms/SearchField';
import { ChipRadioGroup } from '@/components/ui/ChipRadioGroup';
import { EmptyState, NoResults } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent, StackScreen, Toolbar } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { RECORD_TYPE_NAMES } from '@/domain/records/describeRecord';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePageLimit } from '@/hooks/usePageLimit';
import {
  SEARCHABLE_TYPES,
  searchAllRecords,
  type SearchableType,
  type SearchGroup,
} from '@/services/search';

import { SearchResultRow } from './SearchResultRow';

const PREVIEW_COUNT_PER_TYPE = 4;
const TYPE_OPTIONS = [
  { value: null, label: 'All' },
  ...SEARCHABLE_TYPES.map((type) => ({ value: type, label: RECORD_TYPE_NAMES[type].plural })),
];

export function SearchScreen() {
  const [inputText, setInputText] = useState('');
  const [selectedType, setSelectedType] = useState<SearchableType | null>(null);
  const searchText = inputText.trim();
  const { limit, loadNextPage } = usePageLimit(`${selectedType}/${searchText}`);
  const scope = selectedType
    ? { types: [selectedType], limitPerType: limit }
    : { types: SEARCHABLE_TYPES, limitPerType: PREVIEW_COUNT_PER_TYPE };
  const query = useDatabaseQuery({
    key: ['search', searchText, scope],
    topics: SEARCHABLE_TYPES,
    keepsPreviousData: true,
    isEnabled: searchText !== '',
    read: (db) => searchAllRecords(db, { searchText, ...scope }),
  });

  function buildSection({ type, results, hasMore }: SearchGroup) {
    const title = RECORD_TYPE_NAMES[type].plural;
    const action = {
      label: 'See all',
      accessibilityLabel: `See all ${title.toLowerCase()}`,
      onPress: () => setSelectedType(type),
    };
    return {
      key: type,
      items: results,
      header: { title, action: hasMore && !selectedType ? action : undefined },
    };
  }

  return (
    <StackScreen title="Search">
      <Toolbar>
        <VStack gap="sm" isFlexible>
          <SearchField
            label="Search everything"
            autoFocus
            value={inputText}
            onChange={setInputText}
          />
          <ChipRadioGroup
            isFullBleed
            options={TYPE_OPTIONS}
            value={selectedType}
            onChange={setSelectedType}
          />
        </VStack>
      </Toolbar>
      {searchText === '' ? (
        <ScrollContent>
          <VStack>
            <EmptyState
              icon={Search}
              title="Find anything"
              hint="Tasks, notes, diary, transactions and more."
            />
          </VStack>
        </ScrollContent>
      ) : (
        <QueryView query={query}>
          {(groups) => (
            <GroupedList
              sections={groups.map(buildSection)}
              getKey={({ record }) => record.id}
              renderItem={(result) => <SearchResultRow result={result} searchText={searchText} />}
              onEndReached={() => loadNextPage(groups[0]?.results.length ?? 0)}
              empty={
                <VStack>
                  <NoResults />
                </VStack>
              }
            />
          )}
        </QueryView>
      )}
    </StackScreen>
  );
}
