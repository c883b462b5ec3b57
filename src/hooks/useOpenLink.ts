import { AppError } from '../utils/appError';
import { useAppStore, useServices } from './useAppContext';

/** Returns a function that opens a URL in another app, or shows why it cannot. */
export function useOpenLink(): (url: string) => void {
  const { links } = useServices();
  const showError = useAppStore('notices', state => state.showError);

  async function openLink(url: string): Promise<void> {
    if (!(await links.openUrl(url))) {
      throw new AppError('linkUnavailable', 'No app handles the URL');
    }
  }

  return url => void openLink(url).catch(showError);
}
