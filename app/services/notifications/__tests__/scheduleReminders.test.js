import { createAdaptersFake, createClockFake } from '../../../../test/adapters-fake';
import { TODAY } from '../../../../test/builders';
import { addDays } from '../../../domain/dates';
import { getNextFireDate } from '../fireTime';
import { scheduleReminders } from '../scheduleReminders';

const MS_PER_DAY = 86_400_000;

const buildReminder = (dayCount) => ({ id: `day-${dayCount}`, fireDate: addDays(TODAY, dayCount) });

let adapters;

beforeEach(() => {
  adapters = createAdaptersFake();
});

test.each([
  { time: '2027-03-28T08:59', expected: '2027-03-28' },
  { time: '2027-03-28T09:00', expected: '2027-03-29' },
  { time: '2027-12-31T23:30', expected: '2028-01-01' },
])('the next fire date at $time is $expected', ({ time, expected }) => {
  expect(getNextFireDate(new Date(time).getTime())).toBe(expected);
});

test('schedules only the earliest 64 reminders', async () => {
  const reminders = Array.from({ length: 70 }, (_, index) => buildReminder(70 - index));

  await scheduleReminders(adapters, reminders);

  const expectedIds = Array.from({ length: 64 }, (_, index) => `day-${index + 1}`);
  expect(await adapters.notifications.listScheduledIds()).toEqual(expectedIds);
});

test('cancels a notification whose reminder is gone', async () => {
  await scheduleReminders(adapters, [buildReminder(1), buildReminder(2)]);

  await scheduleReminders(adapters, [buildReminder(2)]);

  expect(await adapters.notifications.listScheduledIds()).toEqual(['day-2']);
});

test('does not repeat a reminder that has fired', async () => {
  await scheduleReminders(adapters, [buildReminder(0)]);

  expect(adapters.notifications.listScheduled()).toEqual([]);
});

test('presents at once a notification that is still scheduled after its time', async () => {
  await scheduleReminders(adapters, [buildReminder(1)]);

  await scheduleReminders({ ...adapters, clock: createClockFake(MS_PER_DAY) }, [buildReminder(1)]);

  expect(adapters.notifications.listScheduled()).toMatchObject([{ id: 'day-1', fireTime: null }]);
});
