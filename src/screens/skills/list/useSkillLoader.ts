import { useEffect, useRef, useState } from 'react';
import { useAppStore } from '../../../hooks/useAppContext';
import type { SkillPreview } from '../../../types/skill';
import { toAppError, type AppError } from '../../../utils/appError';

type LoadState =
  | { status: 'editing' | 'loading' }
  | { status: 'failed'; error: AppError; redirectHosts: string[] }
  | { status: 'ready'; preview: SkillPreview };

export interface SkillLoader {
  link: string;
  state: LoadState;
  /** Also abandons the running request and the preview. */
  editLink(link: string): void;
  loadPreview(link: string, redirectHosts?: string[]): void;
}

/** The link field and the preview of "Load from URL". */
export function useSkillLoader(): SkillLoader {
  const previewSkill = useAppStore('skills', store => store.previewSkill);
  const [link, setLink] = useState('');
  const [state, setState] = useState<LoadState>({ status: 'editing' });
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function editLink(newLink: string): void {
    controllerRef.current?.abort();
    setLink(newLink);
    setState({ status: 'editing' });
  }

  async function loadPreview(
    newLink: string,
    redirectHosts: string[] = [],
  ): Promise<void> {
    editLink(newLink);
    setState({ status: 'loading' });
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const result = await previewSkill(newLink, { redirectHosts, signal }).then(
      (preview): LoadState => ({ status: 'ready', preview }),
      (cause): LoadState => ({
        status: 'failed',
        error: toAppError(cause),
        redirectHosts,
      }),
    );
    if (!signal.aborted) {
      setState(result);
    }
  }

  return { link, state, editLink, loadPreview };
}
