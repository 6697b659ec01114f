import { millisecondsInWeek } from 'date-fns/constants';

import { stallRequests } from './support/faults';
import { seedBareAccount, test } from './support/fixtures';
import { purchaseOffer } from '../app/store/purchases/thunks';
import { updateApplication } from '../app/store/route/thunks';
import { seedPremiumAccount } from '../dev/demo/premiumAccount';
import { seedRoute } from '../dev/demo/route';
import { attachFiles, buildPdfFile } from '../e2e/support/attachments';
import { CITIZENSHIP_ROUTE } from '../e2e/support/Device';
import { getDatabaseUrl } from '../scripts/database-url';
import { runSql } from '../scripts/run-sql';

test('a lapsed plan', async ({ device, openAccount, captureScreen }) => {
  const email = await openAccount(seedPremiumAccount);
  await device.getText('Readiness').waitFor();
  runSql(
    getDatabaseUrl('stayward_e2e'),
    `UPDATE accounts SET premium_tier = 'yearly', premium_until = '2026-12-31' WHERE email = '${email}'`,
  );
  await device.setOffline(true);
  await device.setOffline(false);
  await device.openTab('More');
  await captureScreen('lapsed-more', 'Premium ended 31 Dec 2026');

  await device.tapButton(/^Family/);
  await captureScreen('lapsed-family', 'See Premium');

  await device.goBack();
  await device.openTab('Absences');
  await captureScreen('lapsed-absences', 'Spain');
});

test('a citizenship route', async ({ device, captureScreen }) => {
  await device.signIn();
  await device.completeOnboarding(CITIZENSHIP_ROUTE);
  await captureScreen('citizenship-home', 'No expiry');

  await device.tapButton(/^Eligible on/);
  await captureScreen('citizenship-eligibility', 'How we worked it out');
});

test('a pending application', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedBareAccount({ elapsedDays: 1815 }));
  await device.tapButton(/^Your application/);
  await device.chooseOption('Submitted');
  await device.pickDate('Date submitted', '2027-01-05');
  await device.tapButton('Save');
  await captureScreen('pending-home', 'Readiness');

  await device.openTab('Roadmap');
  await device.tapButton(/^Step \d: Pass Life in the UK/);
  await device.getControl('checkbox', 'Book the Life in the UK test').click();
  await device.goBack();
  await device.tapButton(/^Costs still to come/);
  await captureScreen('costs-paid', /^Every fee on your roadmap/);
});

test('a pending Graduate application', async ({ device, openAccount, captureScreen }) => {
  await openAccount(async (dispatch) => {
    await dispatch(purchaseOffer('yearly'));
    dispatch(seedRoute({ visaType: 'student', elapsedDays: 460, durationMonths: 16 }));
    dispatch(
      updateApplication({
        status: 'submitted',
        submissionKind: 'switch',
        submittedVisaType: 'graduate',
        submittedDate: '2027-01-05',
      }),
    );
  });
  await device.openTab('Roadmap');
  await captureScreen('undated-roadmap', 'Before your next visa expires');

  await device.tapButton(/^Costs still to come/);
  await captureScreen('undated-costs', 'Still to pay');
});

test('an upload in progress', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedBareAccount());
  await device.tapButton(/^Next: /);
  await stallRequests(device, '/attachments*');
  await attachFiles(device, 'Current passport', [buildPdfFile('passport.pdf')]);
  await device.tapButton(/^Current passport/);
  await captureScreen('uploading', /Uploading/);
});

test('a build without billing', async ({ device, captureScreen }) => {
  await device.signIn();
  await device.completeOnboarding();
  await device.page.evaluate(() => delete globalThis.devAdapters.billing);
  await device.openTab('More');
  await device.tapButton(/Free plan/);
  await captureScreen('purchases-unavailable', 'Purchases are unavailable');
});

test('a lifetime plan', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedBareAccount({ offerId: 'lifetime' }));
  await device.openTab('More');
  await device.tapButton(/^Premium for life/);
  await captureScreen('paywall-lifetime', 'You have Premium for life.');
});

test('an unread reminder', async ({ device, openAccount, captureScreen }) => {
  // The visa expires in 96 days, so its 90-day reminder fires within a week.
  await openAccount(seedBareAccount({ elapsedDays: 1730 }));
  await device.getText('Readiness').waitFor();
  await device.page.clock.fastForward(millisecondsInWeek);
  await device.tapButton(/^Reminders, \d+ new/);
  await captureScreen('unread-reminders', 'Mark all as read');
});
