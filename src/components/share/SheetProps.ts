import type { ReactNode } from 'react';

export interface SheetProps {
  /** Stays in view while `children` scroll. */
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}
