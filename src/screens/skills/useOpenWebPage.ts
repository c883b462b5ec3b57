import { useAppStore, useServices } from '../../hooks/useAppContext';
import { useOpenLink } from '../../hooks/useOpenLink';
import { createOfflineError } from '../../services/network/sendRequest';

/** Like `useOpenLink`, but shows "Needs internet" while offline. */
export function useOpenWebPage(): (url: string) => void {
  const { network } = useServices();
  const showError = useAppStore('notices', state => state.showError);
  const openLink = useOpenLink();
  return url =>
    network.getStatus().isOnline
      ? openLink(url)
      : showError(createOfflineError());
}
