import { createSelector } from '@reduxjs/toolkit';

import {
  describeEmployer,
  getJobApplicationId,
  JOB_STATE_LABELS,
} from '../../domain/directory/jobs';
import { groupResources } from '../../domain/directory/resources';
import { getSavedItemId, toSavedJob, toSavedResource } from '../../domain/directory/savedItems';
import { findTemplateById } from '../../domain/route/content';
import { selectContent } from '../content/slice';
import { selectRecord, selectRecords } from '../records/selectors';
import { selectApplication } from '../route/selectors';
import { selectProfile } from '../session/slice';

// The default for fields that content cached by an earlier release lacks.
const EMPTY_LIST = [];

const selectAllResources = (state) => selectContent(state).resources ?? EMPTY_LIST;
const selectSavedRecords = (state) => selectRecords(state, 'saved_item');

export function selectSalaryThresholds(state) {
  return selectContent(state).salaryThresholds ?? EMPTY_LIST;
}

function selectRouteTemplate(state) {
  return findTemplateById(selectContent(state), selectApplication(state)?.templateId);
}

export const selectResources = createSelector(
  [selectAllResources, selectRouteTemplate, selectProfile, (state, kind) => kind],
  (resources, template, profile, kind) =>
    groupResources(
      resources.filter(
        (resource) => resource.kind === kind && resource.country === profile.country,
      ),
      template,
    ),
);

/** A saved resource shows its current text for as long as the content has it. */
export const selectSavedItems = createSelector(
  [selectSavedRecords, selectAllResources],
  (items, resources) =>
    sortByGroup(items, 'kind', ['solicitor', 'resource', 'job']).map((item) => {
      const resource = item.kind === 'resource' && resources.find(({ id }) => id === item.itemId);
      return resource ? { ...toSavedResource(resource), id: item.id } : item;
    }),
);

/** Lists job applications, and bookmarked jobs that have none, in the order of their states. */
export const selectTrackedJobs = createSelector(
  [(state) => selectRecords(state, 'job_application'), selectSavedRecords],
  (applications, savedItems) => {
    const trackedJobIds = new Set(applications.map(({ jobId }) => jobId));
    const bookmarks = savedItems.filter(
      ({ kind, itemId }) => kind === 'job' && !trackedJobIds.has(itemId),
    );
    const entries = [
      ...applications.map((application) => ({
        ...application,
        summary: describeEmployer(application),
      })),
      ...bookmarks.map((bookmark) => ({ ...bookmark, state: 'saved' })),
    ];
    return sortByGroup(entries, 'state', Object.keys(JOB_STATE_LABELS));
  },
);

export function selectJobApplication(state, jobId) {
  return selectRecord(state, 'job_application', getJobApplicationId(jobId));
}

/** Returns the user's own copy of a board job in the shape of a saved item, if there is one. */
export const selectJobCopy = createSelector(
  [
    (state, jobId) =>
      selectRecord(state, 'saved_item', getSavedItemId({ kind: 'job', itemId: jobId })),
    selectJobApplication,
  ],
  (savedItem, application) =>
    savedItem ?? (application && toSavedJob({ ...application, id: application.jobId })),
);

/** Within a group, the latest edit comes first. */
function sortByGroup(records, groupField, groupOrder) {
  const getGroupIndex = (record) => groupOrder.indexOf(record[groupField]);
  return [...records].sort(
    (left, right) =>
      getGroupIndex(left) - getGroupIndex(right) ||
      Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
  );
}
