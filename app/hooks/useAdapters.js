import { createContext, use } from 'react';

export const AdaptersContext = createContext(null);

/** @returns {import('../adapters').Adapters} The adapters that the entry point passed to App. */
export function useAdapters() {
  return use(AdaptersContext);
}
