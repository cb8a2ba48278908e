import ListTree from 'lucide-react-native/icons/list-tree';
import Lock from 'lucide-react-native/icons/lock';
import type { z } from 'zod';

import { CATEGORY_ICONS, getCategoryIcon } from '@/components/finance/categoryIcons';
import { ColorField } from '@/components/forms/ColorField';
import { FieldError } from '@/components/forms/FieldError';
import { FormBody } from '@/components/forms/FormBody';
import { IconField } from '@/components/forms/IconField';
import { TextField } from '@/components/forms/TextField';
import { useEditorForm } from '@/components/forms/useEditorForm';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getChangedFields } from '@/domain/collections';
import {
  CATEGORY_KIND_OPTIONS,
  categoryFieldsSchema,
  type Category,
  type CategoryFields,
} from '@/domain/finance/category';
import { formatCategoryPath, type CategoryTree } from '@/domain/finance/categoryTree';
import { TRANSACTION_TYPE_LABELS } from '@/domain/finance/transaction';
import { PALETTE_NAMES } from '@/domain/palette';
import { getSchemaDefaults } from '@/domain/records/fieldSchemas';
import { useExecuteCommand } from '@/hooks/useCommand';
import { preserveConcurrentEdit } from '@/services/editorChanges';
import { createCategory, updateCategory } from '@/services/finance/categories';

import { useExpansionStore } from './expansionStore';
import { useCategoryCommand } from './useCategoryCommand';
import { useCategoryRemoval } from './useCategoryRemoval';
import { useParentPicker } from './useParentPicker';

const formSchema = categoryFieldsSchema.pick({
  name: true,
  kind: true,
  parentId: true,
  color: true,
  icon: true,
});
type CategoryValues = z.output<typeof formSchema>;

type Props = {
  tree: CategoryTree;
  category: Category | null;
  isUsed: boolean;
  initialValues?: Partial<CategoryFields>;
};

export function CategoryForm({ tree, category, isUsed, initialValues }: Props) {
  const execute = useExecuteCommand();
  const pickParent = useParentPicker(tree);
  const { offerUndo } = useCategoryCommand();
  const { requestDelete } = useCategoryRemoval(tree);
  const expandPath = useExpansionStore((state) => state.expandPath);

  async function saveCategory(fields: CategoryValues) {
    expandPath(tree, fields.parentId);
    if (!category)
      return execute((tx) => createCategory(tx, fields), { undoMessage: 'Category added' });
    const changes = getChangedFields(category, fields);
    const { result } = await execute(async (tx) => {
      if (category.deletedAt === null)
        await preserveConcurrentEdit(tx, 'category', category, changes);
      return updateCategory(tx, category.id, changes);
    });
    return offerUndo(result);
  }

  const form = useEditorForm<CategoryValues, CategoryValues>({
    schema: formSchema,
    defaultValues: category ?? {
      ...getSchemaDefaults(formSchema),
      name: '',
      kind: 'expense',
      ...initialValues,
    },
    onSubmit: saveCategory,
  });
  const { values, setValues, getError } = form;

  async function changeParent() {
    const parentId = await pickParent('Parent', { ...values, id: category?.id });
    if (parentId !== undefined) setValues({ parentId });
  }

  async function deleteAndClose() {
    const node = category && tree.nodesById.get(category.id);
    if (!node || (await requestDelete([node]))) form.closeEditor();
  }

  return (
    <FormBody
      form={form}
      saveLabel="Save category"
      deleteAction={category ? { label: 'Delete category', onPress: deleteAndClose } : undefined}
    >
      {!isUsed && (
        <SegmentedControl
          label="Category type"
          options={CATEGORY_KIND_OPTIONS}
          value={values.kind}
          onChange={(kind) =>
            setValues({ kind, parentId: kind === values.kind ? values.parentId : null })
          }
        />
      )}
      <TextField
        label="Name"
        autoFocus={!category}
        value={values.name}
        onChangeText={(name) => setValues({ name })}
        error={getError('name')}
        trailing={<IconTile {...getCategoryIcon(values)} size={42} />}
      />
      <RowGroup>
        <Row
          icon={ListTree}
          title="Parent"
          value={formatCategoryPath(tree, values.parentId) || 'Top level'}
          hasChevron
          onPress={changeParent}
        />
        {isUsed && (
          <Row
            icon={Lock}
            title="Type"
            subtitle="Fixed once in use"
            value={TRANSACTION_TYPE_LABELS[values.kind]}
          />
        )}
      </RowGroup>
      <FieldError message={getError('parentId') ?? getError('kind')} />
      <Section title="Colour">
        <RowGroup>
          <ColorField
            label="Colour"
            names={PALETTE_NAMES}
            value={values.color}
            onChange={(color) => setValues({ color })}
          />
        </RowGroup>
      </Section>
      <Section title="Icon">
        <IconField
          icons={CATEGORY_ICONS}
          value={values.icon}
          color={values.color}
          onChange={(icon) => setValues({ icon })}
        />
      </Section>
    </FormBody>
  );
}
