import { TextInput } from 'react-native';

const DRAG_PREVIEW_SELECTOR = '[data-testid="drag-preview"]';
const PAGE_SELECTOR = '[data-testid="pager"] > *';

/** BottomSheetTextInput calls this on blur, and react-native-web does not define it. */
function defineFocusedInputAccessor(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}

function isDragging(): boolean {
  return document.querySelector(DRAG_PREVIEW_SELECTOR) !== null;
}

/** On a phone an active gesture stops the scroll view. A browser scrolls unless this is prevented. */
function preventScrollDuringDrag(): void {
  function preventDefaultDuringDrag(event: Event) {
    if (event.cancelable && isDragging()) event.preventDefault();
  }
  // Touch events stay with their first target, and stop bubbling once paging has unmounted it.
  document.addEventListener(
    'touchstart',
    ({ target }) =>
      target?.addEventListener('touchmove', preventDefaultDuringDrag, { passive: false }),
    { passive: false },
  );
}

function isHorizontalScrollView(target: EventTarget): boolean {
  return target instanceof HTMLElement && getComputedStyle(target).overflowX === 'auto';
}

/** Chromium flings after a sideways swipe that scrolls nothing, and drops the tap that stops it. */
function preventFlingAfterSwipe(): void {
  let start: Touch | undefined;
  function preventDefaultIfSideways(event: TouchEvent) {
    const touch = event.touches[0];
    if (!start || !touch || !event.cancelable) return;
    const isSideways =
      Math.abs(touch.clientX - start.clientX) > Math.abs(touch.clientY - start.clientY);
    if (isSideways && !event.composedPath().some(isHorizontalScrollView)) event.preventDefault();
  }
  document.addEventListener('touchstart', ({ touches }) => (start = touches[0]));
  document.addEventListener('touchmove', preventDefaultIfSideways, { passive: false });
}

/** A browser clicks at the end of a long press, which would dismiss the menu that it opened. */
function preventClickAfterDrag(): void {
  // The preview stays until a drop is saved, and a tap that begins in that time needs its click.
  let hadPreviewAtStart = false;
  let isEndingDrag = false;
  document.addEventListener('pointerdown', () => (hadPreviewAtStart = isDragging()), true);
  document.addEventListener(
    'pointerup',
    () => (isEndingDrag = !hadPreviewAtStart && isDragging()),
    true,
  );
  document.addEventListener('touchend', (event) => {
    if (isEndingDrag && event.cancelable) event.preventDefault();
  });
}

/** A browser scrolls a view with `overflow: hidden` to reveal an element. A phone only clips it. */
function preventScrollOfClippedViews(): void {
  function resetScroll({ target }: Event) {
    if (!(target instanceof HTMLDivElement) || target.scrollLeft === 0) return;
    if (getComputedStyle(target).overflowX === 'hidden') target.scrollLeft = 0;
  }
  document.addEventListener('scroll', resetScroll, { capture: true });
}

/** A browser would scroll to an input that is focused while its sheet is still off screen. */
function preventScrollOnAutoFocus(): void {
  const { focus } = HTMLElement.prototype;
  HTMLElement.prototype.focus = function focusWithoutScroll() {
    focus.call(this, { preventScroll: true });
  };
}

/** A browser would click the element that has replaced the target of a long press. */
function preventClickAfterUnmount(): void {
  function preventDefaultIfUnmounted(event: Event) {
    if (event.cancelable && !(event.target as Node).isConnected) event.preventDefault();
  }
  document.addEventListener('touchstart', ({ target }) =>
    target?.addEventListener('touchend', preventDefaultIfUnmounted),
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
  preventFlingAfterSwipe();
  preventClickAfterDrag();
  preventScrollOfClippedViews();
  preventScrollOnAutoFocus();
  preventClickAfterUnmount();
  makeHiddenPagesInert();
}
