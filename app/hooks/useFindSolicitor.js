import { useOpenUrl } from './useOpenUrl';

/** Returns the handler of every "Find a solicitor" link. */
export function useFindSolicitor() {
  const openUrl = useOpenUrl();
  return () => openUrl('https://www.gov.uk/find-an-immigration-adviser');
}
