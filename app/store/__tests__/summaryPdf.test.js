import {
  buildAbsence,
  buildApplication,
  buildAttachment,
  buildDependant,
  buildVisa,
} from '../../../test/builders';
import { createEnvironment, createSignedInStore } from '../../../test/environment';
import content from '../../../test/fixtures/content.json';
import { shareSummaryPdf } from '../export/thunks';
import { saveRecords } from '../records/thunks';
import { selectRoadmap } from '../route/selectors';

/** listEdits receives the route's first requirement. Resolves to the printed HTML and its text. */
async function exportSummary({
  application = buildApplication(),
  records = [],
  listEdits = () => [],
}) {
  const { adapters } = createEnvironment({ isPremium: true, records: [application, ...records] });
  const store = await createSignedInStore(adapters);
  store.dispatch(saveRecords(listEdits(selectRoadmap(store.getState()).steps[0]?.requirements[0])));
  await store.dispatch(shareSummaryPdf());
  const [html] = adapters.print.renderPdf.mock.lastCall;
  return { html, text: html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ') };
}

test.each(content.templates)(
  'prints no missing value for the route $id',
  async ({ visaType, goal }) => {
    const { text } = await exportSummary({
      application: buildApplication({ visaType, goal }),
      records: [buildAbsence()],
    });

    expect(text).toContain('not legal advice');
    expect(text).not.toMatch(/undefined|NaN|null|\[object/);
  },
);

test('lists a requirement with its notes, status and files', async () => {
  const { text } = await exportSummary({
    listEdits: (passport) => [
      { ...passport, done: true, notes: 'Renewed' },
      buildAttachment({ requirementId: passport.id, fileName: 'Page 1.jpg' }),
    ],
  });

  expect(text).toContain('Current passport Renewed Done Page 1.jpg');
});

test('lists a done requirement as missing only until it has a file', async () => {
  const getMissingText = ({ text }) => text.match(/What is missing.*?Build your work record/)[0];

  const withoutFile = await exportSummary({
    listEdits: (passport) => [{ ...passport, done: true }],
  });
  const withFile = await exportSummary({
    listEdits: (passport) => [
      { ...passport, done: true },
      buildAttachment({ requirementId: passport.id, fileName: 'Page 1.jpg' }),
    ],
  });

  expect(getMissingText(withoutFile)).toContain('Current passport');
  expect(getMissingText(withFile)).not.toContain('Current passport');
});

test('lists a file whose requirement was deleted', async () => {
  const { text } = await exportSummary({
    records: [buildAttachment({ requirementId: 'deleted', fileName: 'TB test.pdf' })],
  });

  expect(text).toContain('Other files TB test.pdf');
});

test('shows the calculation of each date that is still possible', async () => {
  const { text } = await exportSummary({});

  expect(text).toContain('Eligible on 10 Jan 2029');
  expect(text).toContain('Eligible on 10 Jan 2034');
});

test('names a gap in the visa history', async () => {
  const { text } = await exportSummary({
    records: [buildVisa({ startDate: '2021-01-01', expiryDate: '2023-10-31' })],
  });

  expect(text).toContain('Gap before the next visa: 1 Nov 2023 – 9 Jan 2024');
});

test.each([
  ['the trip list', 'Total: 18 days in 2 trips Of which planned: 10 days in 1 trip'],
  ['the limit', 'Within the limit 10 of 180'],
])('counts a planned trip in the total of %s', async (description, expectedText) => {
  const plannedTrip = buildAbsence({ exitDate: '2027-06-01', returnDate: '2027-06-12' });

  const { text } = await exportSummary({ records: [buildAbsence(), plannedTrip] });

  expect(text).toContain(expectedText);
});

test('omits a dependant who is not in the application, and their trips', async () => {
  const dependant = buildDependant();

  const { text } = await exportSummary({
    records: [dependant, buildAbsence({ personId: dependant.id, country: 'Ghana' })],
  });

  expect(text).not.toMatch(/Amara|Ghana/);
});

test('masks the passport number of an included dependant', async () => {
  const dependant = buildDependant();

  const { text } = await exportSummary({
    application: buildApplication({ dependantIds: [dependant.id] }),
    records: [dependant],
  });

  expect(text).toContain('Passport number ••••4821');
});

test('escapes every text that a user can enter', async () => {
  const markup = '<img>';
  const dependant = buildDependant({ name: markup });

  const { html } = await exportSummary({
    application: buildApplication({ dependantIds: [dependant.id] }),
    records: [
      dependant,
      buildAbsence({ country: markup, reason: markup, permittedReason: markup }),
    ],
    listEdits: (passport) => [
      { ...passport, title: markup, notes: markup },
      buildAttachment({ requirementId: passport.id, fileName: markup }),
    ],
  });

  expect(html).toContain('&lt;img&gt;');
  expect(html).not.toContain(markup);
});
