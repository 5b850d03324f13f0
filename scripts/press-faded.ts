import type { Page } from '@playwright/test';

/** A phone's button looks pressed for a moment after it is let go. */
export function pressFaded(page: Page): Promise<void> {
  return page.evaluate('new Promise((resolve) => setTimeout(resolve, 120))');
}
