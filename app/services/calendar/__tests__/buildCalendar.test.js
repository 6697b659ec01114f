import { buildCalendar } from '../buildCalendar';

function buildLines(fields) {
  const keyDate = {
    topic: 'visa/self',
    eventDate: '2028-12-31',
    label: 'Expiry',
    advice: '',
    ...fields,
  };
  const nowMs = Date.parse('2027-01-08T10:00:00Z');
  return buildCalendar({ keyDates: [keyDate], accountId: 'account', nowMs }).split('\r\n');
}

test('writes an all-day event with an exclusive end date', () => {
  expect(buildLines()).toEqual(
    expect.arrayContaining([
      'DTSTAMP:20270108T100000Z',
      'DTSTART;VALUE=DATE:20281231',
      'DTEND;VALUE=DATE:20290101',
    ]),
  );
});

test('escapes separators and line breaks in a name', () => {
  expect(buildLines({ label: 'Okafor, Amara;\nZoë' })).toContain(
    'SUMMARY:Okafor\\, Amara\\;\\nZoë',
  );
});

test('keeps the UID of an event whose date moves', () => {
  const expectedLine = buildLines().find((line) => line.startsWith('UID:'));

  expect(buildLines({ eventDate: '2030-01-01' })).toContain(expectedLine);
});
