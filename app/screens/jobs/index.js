import { JobScreen } from './JobScreen';
import { SponsorCheckScreen } from './SponsorCheckScreen';
import { TrackedJobScreen } from './TrackedJobScreen';

export const JOB_SCREENS = [
  { name: 'Job', component: JobScreen },
  { name: 'SponsorCheck', component: SponsorCheckScreen, options: { title: 'Sponsor check' } },
  {
    name: 'TrackedJob',
    component: TrackedJobScreen,
    options: ({ route }) => ({
      title: route.params?.applicationId ? 'Tracked job' : 'Track a job',
    }),
  },
];
