import { createContext } from 'react';
import type { TextInput } from 'react-native';

export interface SheetContextValue {
  /** False during the opening animation. */
  hasOpened: boolean;
  /** Tells the sheet which input to keep in view when the keyboard shrinks it. */
  setFocusedInput(input: TextInput | null): void;
}

/** Null outside a sheet. */
export const SheetContext = createContext<SheetContextValue | null>(null);

/** Counts a sheet as open until the returned function is called. */
export const SheetRegistryContext = createContext<(() => () => void) | null>(
  null,
);
