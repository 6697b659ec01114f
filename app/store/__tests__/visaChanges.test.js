import {
  buildApplication,
  buildAttachment,
  buildDependant,
  buildVisa,
} from '../../../test/builders';
import { createEnvironment, createSignedInStore, waitUntilIdle } from '../../../test/environment';
import { toRouteAnswers } from '../../domain/route/application';
import { selectRequirementAttachments } from '../attachments/selectors';
import { selectRecords } from '../records/selectors';
import { saveRecord } from '../records/thunks';
import { selectPlan, selectRoadmap, selectStep } from '../route/selectors';
import { choosePathway, saveRoute } from '../route/thunks';
import { deleteEarlierVisa, recordGrant, restoreVisa } from '../route/visaThunks';

const EXTENSION = {
  kind: 'extension',
  visaType: null,
  visaStart: '2027-01-01',
  visaExpiry: '2030-01-01',
  firstEntryDate: null,
  appliedBeforeExpiry: null,
};
const SWITCH = { ...EXTENSION, kind: 'switch', visaType: 'spouse_partner' };
const SETTLEMENT = { ...EXTENSION, kind: 'settlement' };

let store;
afterEach(() => waitUntilIdle(store));

async function createRouteStore(answers, records = [], options = {}) {
  const application = buildApplication({ pathwayKey: 'work_standard', ...answers });
  store = await createSignedInStore(
    createEnvironment({ records: [application, ...records], ...options }).adapters,
  );
}

const getPlan = () => selectPlan(store.getState());
const getDependant = () => selectRecords(store.getState(), 'dependant')[0];
const getPeriodStartDate = () => getPlan().settlement.planned.period.startDate;
const findStep = (kind) => selectRoadmap(store.getState()).steps.find((step) => step.kind === kind);

function tickRequirement(step) {
  return store.dispatch(saveRecord({ ...step.requirements[0], done: true, notes: 'Ref 42' }));
}

test.each([EXTENSION, SWITCH, SETTLEMENT])('$kind keeps ticks and notes', async (grant) => {
  await createRouteStore();
  const { id, stepId } = tickRequirement(findStep('extension'));

  store.dispatch(recordGrant(grant));

  expect(selectStep(store.getState(), stepId).requirements).toMatchObject([
    { id, done: true, notes: 'Ref 42' },
  ]);
});

test.each([EXTENSION, SWITCH, SETTLEMENT])(
  '$kind keeps the file of an unticked requirement',
  async (grant) => {
    await createRouteStore();
    const [{ id, stepId }] = findStep('extension').requirements;
    store.dispatch(saveRecord(buildAttachment({ requirementId: id, fileName: 'Passport.pdf' })));

    store.dispatch(recordGrant(grant));

    const attachments = selectStep(store.getState(), stepId).requirements.flatMap((requirement) =>
      selectRequirementAttachments(store.getState(), requirement.id),
    );
    expect(attachments).toMatchObject([{ fileName: 'Passport.pdf' }]);
  },
);

test('an extension that overlaps the old visa keeps the period', async () => {
  await createRouteStore();

  store.dispatch(recordGrant(EXTENSION));

  expect(getPeriodStartDate()).toBe('2024-01-10');
});

test('the step for the next extension starts unticked', async () => {
  await createRouteStore();
  tickRequirement(findStep('extension'));

  store.dispatch(recordGrant(EXTENSION));

  expect(findStep('extension')).toMatchObject({
    dueDate: '2030-01-01',
    readiness: { doneCount: 0 },
  });
});

test('undoing an extension restores its step', async () => {
  await createRouteStore();
  tickRequirement(findStep('extension'));
  store.dispatch(recordGrant(EXTENSION));

  store.dispatch(restoreVisa(getPlan().visaHistory[0]));

  expect(findStep('extension')).toMatchObject({
    dueDate: '2029-01-10',
    readiness: { doneCount: 1 },
  });
});

test.each([EXTENSION, SETTLEMENT])(
  'undoing a shared $kind restores the dependant’s visa',
  async (grant) => {
    const dependant = buildDependant({ visaExpiry: '2028-06-01', firstEntryDate: '2024-06-01' });
    await createRouteStore({}, [dependant], { isPremium: true });
    store.dispatch(recordGrant(grant, [dependant]));

    store.dispatch(restoreVisa(getPlan().visaHistory[0]));

    expect(getDependant()).toMatchObject({
      visaType: 'dependant',
      visaStart: '2024-05-01',
      visaExpiry: '2028-06-01',
      firstEntryDate: '2024-06-01',
    });
  },
);

test('undoing a grant without premium edits no dependant', async () => {
  const dependant = buildDependant();
  const dependantVisas = [{ id: dependant.id, visaExpiry: '2024-06-01' }];
  const visa = buildVisa({ startDate: '2021-02-01', expiryDate: '2024-02-01', dependantVisas });
  await createRouteStore({}, [dependant, visa]);

  store.dispatch(restoreVisa(visa));

  expect(getDependant()).toEqual(dependant);
});

test('a switch clears the pathway', async () => {
  await createRouteStore({ visaType: 'family', pathwayKey: 'family_ten_year' });

  store.dispatch(recordGrant(SWITCH));

  expect(getPlan().settlement.isPathwayChosen).toBe(false);
});

test('undoing a switch restores the pathway', async () => {
  await createRouteStore();
  store.dispatch(recordGrant(SWITCH));

  store.dispatch(restoreVisa(getPlan().visaHistory[0]));

  expect(getPlan().settlement.planned.pathway.key).toBe('work_standard');
});

test('a switch back to an earlier route asks for its pathway again', async () => {
  await createRouteStore();
  store.dispatch(recordGrant(SWITCH));

  store.dispatch(recordGrant({ ...SWITCH, visaType: 'skilled_worker', visaStart: '2027-01-05' }));

  expect(getPlan().settlement.isPathwayChosen).toBe(false);
});

test('undoing a switch replaces a pathway that was chosen for the deleted visa', async () => {
  await createRouteStore({ visaType: 'family', pathwayKey: 'parent_five_year' });
  store.dispatch(recordGrant(SWITCH));
  store.dispatch(choosePathway(getPlan(), 'family_ten_year'));

  store.dispatch(restoreVisa(getPlan().visaHistory[0]));

  expect(getPlan().application.pathwayKey).toBe('parent_five_year');
});

test.each([EXTENSION, SWITCH, SETTLEMENT])(
  'undoing $kind restores the application',
  async (grant) => {
    await createRouteStore({
      nextVisaMonths: 36,
      isHealthAndCare: true,
      switchDate: '2028-01-01',
      status: 'submitted',
      submissionKind: grant.kind,
      submittedDate: '2026-12-01',
      submittedVisaType: grant.visaType,
    });
    const { updatedAt, ...expectedFields } = getPlan().application;
    store.dispatch(recordGrant(grant));

    store.dispatch(restoreVisa(getPlan().visaHistory[0]));

    expect(getPlan().application).toMatchObject(expectedFields);
  },
);

test.each([EXTENSION, SETTLEMENT])('undoing $kind keeps a pathway chosen since', async (grant) => {
  await createRouteStore({ pathwayKey: 'work_standard' });
  store.dispatch(recordGrant(grant));
  store.dispatch(choosePathway(getPlan(), 'work_high_salary'));

  store.dispatch(restoreVisa(getPlan().visaHistory[0]));

  expect(getPlan().application.pathwayKey).toBe('work_high_salary');
});

test('correcting the visa type clears a pending application', async () => {
  await createRouteStore({
    status: 'submitted',
    submissionKind: 'settlement',
    submittedDate: '2027-01-01',
  });

  store.dispatch(saveRoute({ ...toRouteAnswers(getPlan()), visaType: 'ilr' }));

  expect(getPlan().application.status).toBe('planning');
});

test('settlement starts the wait for citizenship', async () => {
  await createRouteStore({ goal: 'citizenship', residenceStartDate: '2020-01-01' });

  store.dispatch(recordGrant(SETTLEMENT));

  expect(getPlan().citizenship.planned.eligibilityDate).toBe('2028-01-01');
});

test('deleting a visa does not let an earlier gap answer bridge its years', async () => {
  const firstVisa = buildVisa({
    startDate: '2019-01-01',
    expiryDate: '2021-01-01',
    appliedBeforeExpiry: true,
  });
  const secondVisa = buildVisa({ startDate: '2021-02-01', expiryDate: '2024-02-01' });
  await createRouteStore({}, [firstVisa, secondVisa]);

  store.dispatch(deleteEarlierVisa(secondVisa));

  expect(getPeriodStartDate()).toBe('2024-01-10');
});
