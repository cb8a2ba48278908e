import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ListTree from 'lucide-react-native/icons/list-tree';
import { useState } from 'react';

import { useDefaultCategoriesOffer } from '@/components/finance/useDefaultCategoriesOffer';
import { SearchField } from '@/components/forms/SearchField';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent, Toolbar } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { HStack, VStack } from '@/components/ui/Stack';
import { TextButton } from '@/components/ui/TextButton';
import { CATEGORY_KIND_OPTIONS, type CategoryKind } from '@/domain/finance/category';
import { listCategories } from '@/domain/finance/categoryTree';
import { useSelection } from '@/hooks/useSelection';

import { CategorySelectionBar } from './CategorySelectionBar';
import { CategoryTreeView } from './CategoryTreeView';
import { useCategoryOverview } from './useCategoryOverview';

export function CategoriesScreen() {
  const { navigate } = useNavigation();
  const selection = useSelection();
  const offerDefaultCategories = useDefaultCategoriesOffer();
  const [kind, setKind] = useState<CategoryKind>('expense');
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = useCategoryOverview(kind);

  const addCategory = () => navigate('CategoryEdit', { initialValues: { kind } });

  function changeKind(nextKind: CategoryKind) {
    selection.clearSelection();
    setKind(nextKind);
  }

  const emptyState = (
    <ScrollContent>
      <EmptyState
        icon={ListTree}
        color="orange"
        title={`No ${kind} categories yet`}
        hint="Make your own, or start from the default set."
        action={{ label: 'Add category', onPress: addCategory }}
      >
        <TextButton
          label="Preview the default set"
          variant="rowTitle"
          onPress={offerDefaultCategories}
        />
      </EmptyState>
    </ScrollContent>
  );

  return (
    <VStack isFlexible>
      <Toolbar>
        <VStack isFlexible>
          <SegmentedControl
            label="Category type"
            options={CATEGORY_KIND_OPTIONS}
            value={kind}
            onChange={changeKind}
          />
        </VStack>
        <HStack>
          <IconButton
            icon={ListFilter}
            size={20}
            color={searchText === null ? undefined : 'accent'}
            label="Search categories"
            onPress={() => setSearchText(searchText === null ? '' : null)}
          />
          <IconButton
            icon={History}
            size={20}
            label="Recent changes"
            onPress={() => navigate('CategoryChanges')}
          />
        </HStack>
      </Toolbar>
      {searchText !== null && (
        <Toolbar>
          <VStack isFlexible>
            <SearchField
              label="Category name"
              autoFocus
              value={searchText}
              onChange={setSearchText}
            />
          </VStack>
        </Toolbar>
      )}
      <QueryView query={query}>
        {(overview) =>
          listCategories(overview.tree, overview.kind).length === 0 ? (
            emptyState
          ) : (
            <CategoryTreeView
              overview={overview}
              searchText={searchText ?? ''}
              selection={selection}
            />
          )
        }
      </QueryView>
      {selection.isSelecting && query.data ? (
        <CategorySelectionBar tree={query.data.tree} selection={selection} />
      ) : (
        <Fab label="New category" onPress={addCategory} />
      )}
    </VStack>
  );
}
