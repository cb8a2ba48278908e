import type { screen } from '@testing-library/react-native';

type Element = ReturnType<typeof screen.getByRole>;

function getListIndex(element: Element | null): number {
  if (element === null) throw new Error('element must be inside a FlashList cell');
  return 'item' in element.props && 'index' in element.props
    ? element.props.index
    : getListIndex(element.parent);
}

/** FlashList recycles and positions its cells, so their order in the tree is not the visible one. */
export function sortByListPosition(elements: Element[]): Element[] {
  return [...elements].sort((first, second) => getListIndex(first) - getListIndex(second));
}
