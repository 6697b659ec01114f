/** Builders of the items that the search routes return. */

import { randomUUID } from 'node:crypto';

export function buildJob(fields) {
  return {
    id: randomUUID(),
    title: 'Data Engineer',
    employer: 'Example Analytics',
    city: 'Leeds',
    salaryMin: 68_000,
    salaryMax: null,
    salaryText: '',
    sponsorLicensed: true,
    postedAt: '2027-01-05',
    closesAt: null,
    isClosed: false,
    applyUrl: 'https://jobs.example/1',
    description: 'Build pipelines.',
    occupation: null,
    ...fields,
  };
}

export function buildSolicitor(fields) {
  return {
    id: randomUUID(),
    firmName: 'Example Law',
    city: 'Leeds',
    postcode: '',
    specialties: ['Family'],
    phone: '0113 496 0001',
    email: 'advice@law.example',
    ...fields,
  };
}

export function buildSponsor(fields) {
  return {
    id: 1,
    name: 'Example Analytics Ltd',
    town: 'Leeds',
    licences: [{ route: 'Skilled Worker', rating: 'A' }],
    isExactMatch: true,
    isApproximate: false,
    ...fields,
  };
}

export function buildPage(items, fields) {
  return { items, nextOffset: null, ...fields };
}

export function buildSponsorPage(sponsors) {
  return buildPage(sponsors, {
    register: { publishedDate: '2026-12-24', importedDate: '2027-01-02' },
  });
}
