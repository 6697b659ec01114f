import { groupBy } from '../collections';

const OWN_ROUTE_SECTION = 'For your route';

/** Orders resources by sectionTitle, with those for the template's visa or goal first. */
export function groupResources(resources, template) {
  const groups = groupBy(resources, (resource) =>
    template && isForRoute(resource, template) ? OWN_ROUTE_SECTION : resource.topic,
  );
  return [...new Set([OWN_ROUTE_SECTION, ...groups.keys()])].flatMap((sectionTitle) =>
    (groups.get(sectionTitle) ?? []).map((resource) => ({ ...resource, sectionTitle })),
  );
}

function isForRoute({ visaTypes }, { visaType, goal }) {
  const goalVisaType = goal === 'citizenship' ? 'citizenship' : 'ilr';
  return visaTypes.includes(visaType) || visaTypes.includes(goalVisaType);
}

/** Splits a guide's body at blank lines. A block that starts with "# " is a heading. */
export function parseGuideBody(body) {
  return body
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map((block) => ({ isHeading: block.startsWith('# '), text: block.replace(/^# /, '') }));
}
