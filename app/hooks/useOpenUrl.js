import { useAdapters } from './useAdapters';
import { showToast } from '../components/Toasts';

/** Returns a function that opens a web, tel: or mailto: address in the app that handles it. */
export function useOpenUrl() {
  const { links } = useAdapters();
  return (url) =>
    links.openUrl(url).catch(() => showToast('No app on this phone can open that.', 'danger'));
}
