import { createContext } from 'react';

/** The phase of the enclosing ModalSheet, or null outside a sheet. */
export const SheetPhaseContext = createContext<'opening' | 'open' | 'closing' | null>(null);
