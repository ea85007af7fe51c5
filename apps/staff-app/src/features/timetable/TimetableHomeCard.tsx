import type { ReactNode } from 'react';

export function TimetableHomeCard(): ReactNode {
  return null;
}
