import { buildRecord } from '../../builders';

/** Also turns on e-mail reminders. */
export function saveDueReminder(client) {
  const records = [
    buildRecord('reminder_settings', { disabledKinds: [], leadDays: [7], emailEnabled: true }),
    buildRecord('reminder', { kind: 'expiry', title: 'Visa expiry', fireAt: new Date() }),
  ];
  return client.fetchBody('POST /records/batch', { body: { records } });
}

export function countReminderMails(mailServer, { profile }) {
  return mailServer.findMatches(profile.email, /^Subject: Reminder/m).length;
}
