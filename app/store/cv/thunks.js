import { selectCvDocs } from './selectors';
import { findCvDocForJob } from '../../domain/cv/cvDocs';
import { extractCvText, requestAnalysis, requestDraft } from '../../services/api/cv';
import { selectRecord } from '../records/selectors';
import { saveRecord } from '../records/thunks';

/**
 * Analyses a CV and saves the result in the job's CvDoc, which keeps its draft. No CV text leaves
 * the phone before this.
 *
 * @param {object} fields Fields of a CvDoc. With fileUri, the file's text replaces sourceText.
 * @returns The saved CvDoc.
 */
export function analyseCv({ fileUri, ...fields }, signal) {
  return async (dispatch, getState, services) => {
    const cvDoc = { ...fields, ...(fileUri && (await readCvFile(services, fileUri, signal))) };
    const analysis = await requestAnalysis(services.api, cvDoc, signal);
    const previous = findCvDocForJob(selectCvDocs(getState()), cvDoc);
    return dispatch(
      saveRecord({ type: 'cv_doc', generatedText: '', ...previous, ...cvDoc, ...analysis }),
    );
  };
}

async function readCvFile(services, fileUri, signal) {
  const { text, pageCount } = await extractCvText(services, fileUri, signal);
  return { sourceText: text, pageCount };
}

export function generateDraft(cvDocId, signal) {
  return async (dispatch, getState, { api }) => {
    const getCvDoc = () => selectRecord(getState(), 'cv_doc', cvDocId);
    const draft = await requestDraft(api, getCvDoc(), signal);
    // The record can change or be deleted during the request.
    if (getCvDoc()) dispatch(saveRecord({ ...getCvDoc(), ...draft }));
  };
}
