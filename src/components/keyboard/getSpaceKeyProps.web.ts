import type { KeyboardEvent } from 'react';

function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || event.repeat) return;
  event.preventDefault();
  event.currentTarget.click();
}

/** React Native for Web activates only buttons on Space. */
export function getSpaceKeyProps(role: string): object {
  return role === 'button' || role === 'link' ? {} : { onKeyDown: clickOnSpace };
}
