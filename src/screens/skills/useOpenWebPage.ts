import { useAppStore, useServices } from '../../hooks/useAppContext';
import { AppError } from '../../utils/appError';

/** Returns a function that opens a URL in the browser, or shows why it cannot. */
export function useOpenWebPage(): (url: string) => void {
  const { links, network } = useServices();
  const showError = useAppStore('notices', state => state.showError);

  async function openWebPage(url: string): Promise<void> {
    if (!network.getStatus().isOnline) {
      throw new AppError('offline', 'The device has no network connection');
    }
    if (!(await links.openUrl(url))) {
      throw new AppError('linkUnavailable', 'No app handles the URL');
    }
  }

  return url => void openWebPage(url).catch(showError);
}
