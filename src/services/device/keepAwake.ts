import type { AppServices } from '../../types/services';

export interface KeepAwake {
  /** Keeps the screen on until every caller has called the function that it received. */
  acquire(): () => void;
}

export function createKeepAwake(display: AppServices['display']): KeepAwake {
  const holders = new Set<symbol>();
  return {
    acquire() {
      const holder = Symbol();
      holders.add(holder);
      if (holders.size === 1) {
        display.setKeepAwake(true);
      }
      return () => {
        if (holders.delete(holder) && holders.size === 0) {
          display.setKeepAwake(false);
        }
      };
    },
  };
}
