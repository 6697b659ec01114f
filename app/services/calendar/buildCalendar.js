import ICAL from 'ical.js';

import { addDays } from '../../domain/dates';
import { deriveId } from '../../domain/ids';

const MS_PER_MINUTE = 60_000;

/**
 * Returns an iCalendar file with an all-day event for each key date. An event keeps its UID when
 * its date moves, and gets a higher SEQUENCE, so that a second import can update it.
 */
export function buildCalendar({ keyDates, accountId, nowMs }) {
  const calendar = createComponent('vcalendar', {
    version: '2.0',
    prodid: '-//Stayward//Roadmap//EN',
  });
  for (const { topic, eventDate, label, advice } of keyDates) {
    const event = createComponent('vevent', {
      uid: deriveId('calendar', accountId, topic),
      sequence: Math.floor(nowMs / MS_PER_MINUTE),
      dtstamp: ICAL.Time.fromJSDate(new Date(nowMs), true),
      dtstart: ICAL.Time.fromDateString(eventDate),
      dtend: ICAL.Time.fromDateString(addDays(eventDate, 1)),
      summary: label,
      description: `${advice}\nDates can change. Check this one in Stayward before you act.`,
      transp: 'TRANSPARENT',
    });
    calendar.addSubcomponent(event);
  }
  return ICAL.stringify(calendar.toJSON());
}

function createComponent(name, properties) {
  const component = new ICAL.Component(name);
  for (const [propertyName, value] of Object.entries(properties)) {
    component.addPropertyWithValue(propertyName, value);
  }
  return component;
}
