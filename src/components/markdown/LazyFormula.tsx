import { lazy, Suspense, type ReactElement } from 'react';
import type { FormulaProps } from './Formula';

const Formula = lazy(async () => ({
  default: (await import('./Formula')).Formula,
}));

/** Evaluates MathJax when the first formula appears, and shows the fallback until then. */
export function LazyFormula(props: FormulaProps): ReactElement {
  return (
    <Suspense fallback={props.fallback}>
      <Formula {...props} />
    </Suspense>
  );
}
