// These functions run in the page, so each must be self-contained.

export function listSmallControls(): string[] {
  const MIN_SIZE = 43.5;
  const roles = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab'];
  const selector = ['input', 'textarea', ...roles.map((role) => `[role=${role}]`)].join();
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return Math.min(width, height) < MIN_SIZE;
    })
    .map((control) => control.ariaLabel ?? control.outerHTML);
}

/** Lists text that extends beyond a box around it, other than by scrolling or with an ellipsis. */
export function listOverflowingText(): string[] {
  const TOLERANCE = 4;

  function isOverflowing(element: Element): boolean {
    const range = document.createRange();
    range.selectNodeContents(element);
    const text = range.getBoundingClientRect();
    let canScroll = false;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowY, backgroundColor } = getComputedStyle(parent);
      canScroll ||= overflowY === 'auto' || overflowY === 'scroll';
      if (overflowY === 'visible' && backgroundColor === 'rgba(0, 0, 0, 0)') continue;
      const box = parent.getBoundingClientRect();
      const horizontalExcess = Math.max(box.left - text.left, text.right - box.right);
      const verticalExcess = canScroll ? 0 : Math.max(box.top - text.top, text.bottom - box.bottom);
      if (Math.max(horizontalExcess, verticalExcess) > TOLERANCE) return true;
    }
    return false;
  }

  const overflowingText = [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter((element) => element.checkVisibility() && element.textContent !== '')
    .filter((element) => getComputedStyle(element).textOverflow !== 'ellipsis')
    .filter(isOverflowing);
  const overflowingFigures = [
    ...document.querySelectorAll<HTMLInputElement>('[inputmode=decimal]'),
  ].filter((input) => input.scrollWidth > input.clientWidth + TOLERANCE);
  return [
    ...overflowingText.map((element) => element.textContent),
    ...overflowingFigures.map((input) => input.value),
  ];
}
