import { useShowSheet } from '@/stores/sheetStore';

import { Sheet } from './Sheet';
import { RowGroup } from '../ui/Card';
import type { IconComponent } from '../ui/Icon';
import { Row } from '../ui/Row';

export type MenuAction = {
  label: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress(): unknown;
};

/** Returns a function that shows `actions` in a sheet. Entries that are `false` are left out. */
export function useActionMenu() {
  const showSheet = useShowSheet();
  return async (title: string, actions: readonly (MenuAction | false)[]): Promise<void> => {
    const selectedAction = await showSheet<MenuAction>((close) => (
      <Sheet title={title}>
        <RowGroup>
          {actions
            .filter((action) => action !== false)
            .map((action) => (
              <Row
                key={action.label}
                icon={action.icon}
                title={action.label}
                titleColor={action.isDestructive ? 'red' : 'text'}
                onPress={() => close(action)}
              />
            ))}
        </RowGroup>
      </Sheet>
    ));
    await selectedAction?.onPress();
  };
}
