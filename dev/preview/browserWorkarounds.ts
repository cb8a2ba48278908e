import { TextInput } from 'react-native';

const DRAG_PREVIEW_SELECTOR = '[data-testid="drag-preview"]';
const PAGE_SELECTOR = '[data-testid="pager"] > *';

/** BottomSheetTextInput calls this on blur, and react-native-web does not define it. */
function defineFocusedInputAccessor(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}

/** On a phone an active gesture stops the scroll view. A browser scrolls unless this is prevented. */
function preventScrollDuringDrag(): void {
  function preventDefaultDuringDrag(event: Event) {
    if (event.cancelable && document.querySelector(DRAG_PREVIEW_SELECTOR)) event.preventDefault();
  }
  // Touch events stay with their first target, and stop bubbling once paging has unmounted it.
  document.addEventListener(
    'touchstart',
    ({ target }) =>
      target?.addEventListener('touchmove', preventDefaultDuringDrag, { passive: false }),
    { passive: false },
  );
}

/** On a phone aria-hidden also removes a page from the focus order. A browser needs `inert`. */
function makeHiddenPagesInert(): void {
  const observer = new MutationObserver(() => {
    for (const page of document.querySelectorAll<HTMLElement>(PAGE_SELECTOR)) {
      page.toggleAttribute('inert', page.ariaHidden === 'true');
    }
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-hidden'],
  });
}

export function applyBrowserWorkarounds(): void {
  defineFocusedInputAccessor();
  preventScrollDuringDrag();
  makeHiddenPagesInert();
}
