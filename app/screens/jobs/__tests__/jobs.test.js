import { act, screen, waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { createBillingFake } from '../../../../test/billing-fake';
import { buildApplication, buildRecord } from '../../../../test/builders';
import {
  buildJob,
  buildPage,
  buildSponsor,
  buildSponsorPage,
} from '../../../../test/directoryBuilders';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';
import { toJobApplication } from '../../../domain/directory/jobs';

const JOB = buildJob();
const TRACKED_JOB = buildRecord('job_application', toJobApplication(JOB));

async function openJobs({ job = JOB, records = [], isPremium = true, handlers } = {}) {
  const environment = await renderApp({
    isPremium,
    records: [buildApplication(), ...records],
    adapters: { billing: createBillingFake() },
  });
  Object.entries({
    'GET /jobs': () => buildPage([job]),
    'GET /jobs/cities': () => [job.city],
    'GET /jobs/{id}': () => job,
    'GET /sponsors': () => buildSponsorPage([buildSponsor()]),
    ...handlers,
  }).forEach(([route, handler]) => environment.server.setHandler(route, handler));
  await openTab('Jobs');
  return environment;
}

async function openTrackedJob() {
  await pressControl('tab', 'Tracked · 1');
  await pressButton(/^Data Engineer/);
}

describe('search', () => {
  test('is locked for a free user', async () => {
    await openJobs({ isPremium: false });

    expect(await screen.findByText('Find a sponsored job')).toBeOnTheScreen();
  });

  test('links to the Paywall if the server finds no premium plan', async () => {
    const { server } = await openJobs();
    await screen.findByText(JOB.title);
    server.failOnce('GET /jobs', 403, 'premium_required');
    await fillField('Search jobs', 'nurse');

    await pressButton('See Premium');

    expect(await screen.findByText('Stayward Premium')).toBeOnTheScreen();
  });

  test('explains an empty board', async () => {
    await openJobs({ handlers: { 'GET /jobs': () => buildPage([]) } });

    expect(await screen.findByText('No open jobs right now')).toBeOnTheScreen();
  });

  test('needs a connection', async () => {
    const { adapters } = await openJobs();

    await act(() => adapters.network.setOnline(false));

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  test('loads the next page at the end of the list', async () => {
    const pagesByOffset = {
      0: buildPage([JOB], { nextOffset: 20 }),
      20: buildPage([buildJob({ title: 'Chef' })]),
    };

    await openJobs({ handlers: { 'GET /jobs': ({ params }) => pagesByOffset[params.offset] } });

    expect(await screen.findByText('Chef')).toBeOnTheScreen();
  });

  test('sends the chosen filters', async () => {
    const { server } = await openJobs();

    await pressButton('Filters');
    await fillField('Town or city', 'York ');
    await fillField('Lowest yearly salary', '41,700');
    await pressControl('switch', /^Licensed sponsors only/);
    await pressButton('Show jobs');

    await waitFor(() =>
      expect(server.requests.findLast(({ line }) => line === 'GET /jobs').params).toMatchObject({
        city: 'York',
        minSalary: 41_700,
        licensedOnly: true,
      }),
    );
  });

  test('removes only the filter whose chip is tapped', async () => {
    const { server } = await openJobs();
    await pressButton('Filters');
    await fillField('Town or city', 'York');
    await fillField('Lowest yearly salary', '41700');
    await pressButton('Show jobs');

    await pressButton('Remove filter: In York');

    await waitFor(() => {
      const { params } = server.requests.findLast(({ line }) => line === 'GET /jobs');
      expect(params).toMatchObject({ city: '', minSalary: 41_700 });
    });
  });
});

describe('job page', () => {
  test('opens the apply link', async () => {
    const { adapters } = await openJobs();
    await pressButton(/^Data Engineer/);

    await pressControl('link', 'Apply');

    expect(adapters.links.openUrl).toHaveBeenCalledWith(JOB.applyUrl);
  });

  test('shows an unknown salary as unknown for each threshold', async () => {
    await openJobs({ job: buildJob({ salaryMin: null }) });

    await pressButton(/^Data Engineer/);

    expect(await screen.findAllByText('Unknown')).toHaveLength(2);
  });

  test('does not call a teacher’s pay below the general threshold', async () => {
    await openJobs({ job: buildJob({ title: 'Teacher', salaryMin: 33_000 }) });

    await pressButton(/^Teacher/);

    expect(await screen.findByText('A national pay scale may apply instead')).toBeOnTheScreen();
    expect(screen.queryByText('Below general threshold')).not.toBeOnTheScreen();
  });

  test('does not present a similar name as the employer’s licence', async () => {
    const page = buildSponsorPage([buildSponsor({ isExactMatch: false })]);
    await openJobs({ handlers: { 'GET /sponsors': () => page } });

    await pressButton(/^Data Engineer/);

    expect(await screen.findByText(/no exact match/)).toBeOnTheScreen();
  });
});

describe('tracking', () => {
  test('saves a board job’s stage and notes', async () => {
    const { server } = await openJobs();
    await pressButton(/^Data Engineer/);
    await pressButton('Track');
    await pressButton('Tracked: Saved');

    await pressButton('Stage: Saved');
    await pressControl('radio', 'Interview');
    await fillField('Notes', 'Monday at 10');
    await pressButton('Save');

    await waitFor(() =>
      expect(server.listRecords('job_application')).toMatchObject([
        { jobId: JOB.id, state: 'interview', notes: 'Monday at 10' },
      ]),
    );
  });

  test('saves a job found elsewhere', async () => {
    const { server } = await openJobs();
    await pressControl('tab', 'Tracked');
    await pressButton('Track a job found elsewhere');

    await fillField('Job title', 'Nurse');
    await fillField('Employer', 'Demo Health');
    await fillField('Link (optional)', 'jobs.example/9');
    await pressButton('Save');

    await waitFor(() =>
      expect(server.listRecords('job_application')).toMatchObject([
        { jobId: null, title: 'Nurse', applyUrl: 'https://jobs.example/9' },
      ]),
    );
  });

  test('says that a tracked job has closed, and hides its apply link', async () => {
    await openJobs({ job: { ...JOB, isClosed: true }, records: [TRACKED_JOB] });
    await openTrackedJob();

    await pressButton(/^Data Engineer/);

    expect(await screen.findByText('This job has closed')).toBeOnTheScreen();
    expect(screen.queryByRole('link', { name: 'Apply' })).not.toBeOnTheScreen();
  });

  test('shows the tracked copy of a deleted advert', async () => {
    const { server } = await openJobs({ records: [TRACKED_JOB] });
    server.failOnce('GET /jobs/{id}', 404, 'not_found');
    await openTrackedJob();

    await pressButton(/^Data Engineer/);

    expect(await screen.findByText('This is your saved copy')).toBeOnTheScreen();
    expect(screen.getByText(JOB.description)).toBeOnTheScreen();
  });

  test('says that a job with an invalid field is not saved', async () => {
    await openJobs();
    await pressControl('tab', 'Tracked');
    await pressButton('Track a job found elsewhere');

    await pressButton('Save');

    expect(await screen.findByText(/^Not saved yet/)).toBeOnTheScreen();
  });

  test('hides "Not saved yet" when the corrected job is saved', async () => {
    await openJobs();
    await pressControl('tab', 'Tracked');
    await pressButton('Track a job found elsewhere');
    await pressButton('Save');
    await fillField('Job title', 'Chef');
    await fillField('Employer', 'Mock Meals');
    const hideSpy = jest.spyOn(Toast, 'hide');

    await pressButton('Save');

    expect(hideSpy).toHaveBeenCalledTimes(1);
  });
});

describe('a tracked job after premium lapses', () => {
  let server;

  beforeEach(async () => {
    ({ server } = await openJobs({ isPremium: false, records: [TRACKED_JOB] }));
    await openTrackedJob();
  });

  test('Save opens the Paywall', async () => {
    await pressButton('Save');

    expect(await screen.findByText('Stayward Premium')).toBeOnTheScreen();
  });

  test('its saved advert links to the Paywall', async () => {
    server.failOnce('GET /jobs/{id}', 403, 'premium_required');
    await pressButton(/^Data Engineer/);

    await pressButton(/saved copy.*See Premium/);

    expect(await screen.findByText('Stayward Premium')).toBeOnTheScreen();
  });

  test('its advert loads after a purchase', async () => {
    server.failOnce('GET /jobs/{id}', 403, 'premium_required');
    await pressButton(/^Data Engineer/);
    await pressButton(/saved copy.*See Premium/);
    await screen.findByText('£29.99');

    await pressButton('Continue');

    expect(await screen.findByText('Match your CV')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await pressButton('Stop tracking');
    await pressButton('Delete');

    await waitFor(() => expect(server.listRecords('job_application')).toEqual([]));
  });
});

describe('sponsor check', () => {
  test('shows the register’s date and the licence caveat to a free user', async () => {
    await openJobs({ isPremium: false });

    await pressControl('tab', 'Sponsors');

    expect(await screen.findByText('Home Office register of 24 Dec 2026')).toBeOnTheScreen();
    expect(screen.getByText(/not an offer to sponsor/)).toBeOnTheScreen();
  });

  test('explains a register that has not been imported', async () => {
    await openJobs({ handlers: { 'GET /sponsors': () => buildPage([], { register: null }) } });

    await pressControl('tab', 'Sponsors');

    expect(await screen.findByText('The register is not here yet')).toBeOnTheScreen();
  });
});
