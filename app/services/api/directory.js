/** @returns {Promise<import('./schema').SchemaPageJob>} */
export function searchJobs(api, params) {
  return api.fetchJson({ url: '/jobs', params });
}

/** @returns {Promise<import('./schema').SchemaJob>} */
export function fetchJob(api, jobId) {
  return api.fetchJson({ url: `/jobs/${jobId}` });
}

/** @returns {Promise<import('./schema').SchemaPageSolicitor>} */
export function searchSolicitors(api, params) {
  return api.fetchJson({ url: '/solicitors', params });
}

/** @returns {Promise<import('./schema').SchemaSponsorPage>} */
export function searchSponsors(api, params) {
  return api.fetchJson({ url: '/sponsors', params });
}

/**
 * @param {'jobs' | 'solicitors'} listing
 * @returns {Promise<string[]>}
 */
export function fetchCities(api, listing) {
  return api.fetchJson({ url: `/${listing}/cities` });
}
