import { createContext } from 'react';
import type { TextInput } from 'react-native';

export interface SheetContextValue {
  /** Tells the sheet which input to keep in view when the keyboard shrinks it. */
  setFocusedInput(input: TextInput | null): void;
}

/** Null outside a sheet. */
export const SheetContext = createContext<SheetContextValue | null>(null);
