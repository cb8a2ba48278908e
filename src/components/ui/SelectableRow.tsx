import type { Selection } from '@/hooks/useSelection';

import { CheckboxMark } from './Checkbox';
import { Row, type RowProps } from './Row';
import { SwipeRow, type SwipeAction } from './SwipeRow';

type Props = RowProps & {
  recordId: string;
  /** Enables long-press multi-select. */
  selection?: Selection;
  leftAction?: SwipeAction;
  rightAction?: SwipeAction;
};

/** A Row with swipe actions and multi-select, each also offered as an accessibility action. */
export function SelectableRow({ recordId, selection, leftAction, rightAction, ...row }: Props) {
  const toggleSelected = selection && (() => selection.toggleSelected(recordId));
  if (selection?.isSelecting) {
    const isSelected = selection.selectedIds.includes(recordId);
    return (
      <SwipeRow>
        {/* The key discards the pressed state of the long press that started the selection. */}
        <Row
          key="selecting"
          {...row}
          role="checkbox"
          aria-checked={isSelected}
          leading={<CheckboxMark isRound isChecked={isSelected} />}
          leadingControl={undefined}
          onPress={toggleSelected}
          onLongPress={toggleSelected}
        />
      </SwipeRow>
    );
  }

  const selectAction = toggleSelected && { label: 'Select', onTrigger: toggleSelected };
  const actions = [leftAction, rightAction, selectAction].filter((action) => action !== undefined);
  return (
    <SwipeRow leftAction={leftAction} rightAction={rightAction}>
      <Row
        {...row}
        onLongPress={toggleSelected}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ label }) => label === nativeEvent.actionName)?.onTrigger()
        }
      />
    </SwipeRow>
  );
}
