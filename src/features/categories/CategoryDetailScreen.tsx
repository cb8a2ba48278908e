import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';

import { NoTransactions } from '@/components/finance/NoTransactions';
import { TransactionList } from '@/components/finance/TransactionList';
import { useGoBackWhenDeleted } from '@/components/finance/useGoBackWhenDeleted';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/Screen';
import type { Category } from '@/domain/finance/category';
import type { ScreenProps } from '@/navigation/types';

import { CategorySummary } from './CategorySummary';
import { useCategoryActions } from './useCategoryActions';
import { useCategoryDetail, type CategoryDetail } from './useCategoryDetail';

function CategoryHeaderActions({ detail: { tree, category } }: { detail: CategoryDetail }) {
  const { openEditor, openMenu } = useCategoryActions(tree);
  return (
    <>
      <IconButton
        icon={Pencil}
        size={20}
        label="Edit category"
        onPress={() => openEditor(category)}
      />
      <IconButton
        icon={Ellipsis}
        label="More actions"
        onPress={() => openMenu(category, { isInTree: false })}
      />
    </>
  );
}

export function CategoryDetailScreen({ route }: ScreenProps<'CategoryDetail'>) {
  const { categoryId } = route.params;
  const navigation = useNavigation();
  const query = useCategoryDetail(categoryId);
  useGoBackWhenDeleted(query);
  const addTransaction = ({ kind }: Category) =>
    navigation.navigate('TransactionEdit', { initialValues: { type: kind, categoryId } });

  return (
    <StackScreen
      title={query.data?.category.name ?? 'Category'}
      headerActions={query.data && <CategoryHeaderActions detail={query.data} />}
    >
      <QueryView query={query}>
        {(detail) => (
          <TransactionList
            filter={{ categoryId }}
            header={<CategorySummary detail={detail} />}
            empty={<NoTransactions hint="Transactions in this category show here." />}
            onAdd={detail.category.archived ? undefined : () => addTransaction(detail.category)}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
