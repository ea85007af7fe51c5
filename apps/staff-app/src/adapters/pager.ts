import type { ReactNode } from 'react';

/** Full-width pages that the user swipes between. Changing `pageIndex` scrolls to that page. */
export interface PagerProps {
  pages: readonly ReactNode[];
  pageIndex: number;
  onPageChange(pageIndex: number): void;
}
