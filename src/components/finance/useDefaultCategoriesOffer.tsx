import { CATEGORY_KIND_OPTIONS } from '@/domain/finance/category';
import { DEFAULT_CATEGORIES } from '@/domain/finance/defaultCategories';
import { useRunCommand } from '@/hooks/useCommand';
import { addDefaultCategories } from '@/services/finance/defaultCategories';
import { useShowSheet } from '@/stores/sheetStore';

import { getCategoryIcon } from './categoryIcons';
import { Sheet } from '../sheets/Sheet';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Section } from '../ui/SectionHeader';

function DefaultCategoriesSheet({ onAccept }: { onAccept(): void }) {
  return (
    <Sheet
      title="Default categories"
      message="Rename, move or delete any of them later. Names you already have are skipped."
      footer={<Button label="Add these categories" isFlexible onPress={onAccept} />}
    >
      {CATEGORY_KIND_OPTIONS.map(({ value, label }) => (
        <Section key={value} title={label}>
          <RowGroup>
            {DEFAULT_CATEGORIES.filter(({ kind }) => kind === value).map((template) => (
              <Row
                key={template.name}
                title={template.name}
                subtitle={Object.keys(template.children).join(', ')}
                leading={<IconTile {...getCategoryIcon(template)} />}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Sheet>
  );
}

/** Returns a function that previews the default set and adds it when the user accepts. */
export function useDefaultCategoriesOffer() {
  const showSheet = useShowSheet();
  const runCommand = useRunCommand();
  return async () => {
    const isAccepted = await showSheet<boolean>((close) => (
      <DefaultCategoriesSheet onAccept={() => close(true)} />
    ));
    if (isAccepted)
      await runCommand(addDefaultCategories, { undoMessage: 'Default categories added' });
  };
}
