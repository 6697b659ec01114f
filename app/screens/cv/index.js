import { CvDraftEditScreen } from './CvDraftEditScreen';
import { CvDraftScreen } from './CvDraftScreen';
import { CvDraftsScreen } from './CvDraftsScreen';
import { CvJobPickerScreen } from './CvJobPickerScreen';
import { CvResultScreen } from './CvResultScreen';
import { CvSourceScreen } from './CvSourceScreen';
import { CvStudioScreen } from './CvStudioScreen';
import { withCvDoc } from './withCvDoc';

export const CV_SCREENS = [
  { name: 'CvStudio', component: CvStudioScreen, options: { title: 'CV Studio' } },
  { name: 'CvJobPicker', component: CvJobPickerScreen, options: { title: 'Choose a job' } },
  { name: 'CvDrafts', component: CvDraftsScreen, options: { title: 'Your drafts' } },
  { name: 'CvResult', component: withCvDoc(CvResultScreen), options: { title: 'CV Studio' } },
  { name: 'CvSource', component: withCvDoc(CvSourceScreen), options: { title: 'Your CV' } },
  { name: 'CvDraft', component: withCvDoc(CvDraftScreen), options: { title: 'Tailored CV' } },
  {
    name: 'CvDraftEdit',
    component: withCvDoc(CvDraftEditScreen),
    options: { title: 'Edit draft' },
  },
];
