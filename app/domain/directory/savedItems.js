/** Builders of saved_item records, each of which holds a copy of its original. */

import { deriveId } from '../ids';
import { describeEmployer, describeSalary } from './jobs';

const EMPTY_COPY = { url: null, phone: null, email: null, tags: [], body: null, sourceDate: null };

export function getSavedItemId({ kind, itemId }) {
  return deriveId('saved_item', kind, itemId);
}

export function toSavedSolicitor({ id, firmName, city, postcode, specialties, phone, email }) {
  const summary = [city, postcode].filter(Boolean).join(' · ');
  return buildSavedItem('solicitor', id, {
    title: firmName,
    summary,
    tags: specialties,
    phone,
    email,
  });
}

export function toSavedResource({ id, title, summary, url, body, sourceDate }) {
  return buildSavedItem('resource', id, { title, summary, url, body, sourceDate });
}

export function toSavedJob(job) {
  return buildSavedItem('job', job.id, {
    title: job.title,
    summary: describeEmployer(job),
    tags: [describeSalary(job)],
    url: job.applyUrl,
    body: job.description,
  });
}

function buildSavedItem(kind, itemId, copy) {
  const id = getSavedItemId({ kind, itemId });
  return { type: 'saved_item', id, kind, itemId, ...EMPTY_COPY, ...copy };
}
