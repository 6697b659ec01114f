import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { showToast } from '../../components/Toasts';
import { toJobFields } from '../../domain/cv/cvDocs';
import { useCancellableAction } from '../../hooks/useCancellableAction';
import { selectCvDocs } from '../../store/cv/selectors';
import { analyseCv } from '../../store/cv/thunks';

/**
 * Starts with the CV of the latest analysis, including the user's corrections.
 *
 * @returns cvInput is 'file' or 'text'. previousFile is the latest CvDoc that came from a file.
 */
export function useAnalysisForm(job) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const cvDocs = useSelector(selectCvDocs);
  const [latestCvDoc] = cvDocs;
  const previousFile = cvDocs.find((cvDoc) => cvDoc.fileName);
  const previousText = latestCvDoc && !latestCvDoc.fileName ? latestCvDoc.sourceText : '';
  const [cvInput, setCvInput] = useState(previousText ? 'text' : 'file');
  const { control, getFieldState, getValues, reset, resetField, trigger } = useForm({
    mode: 'onChange',
    defaultValues: { file: null, sourceText: previousText, advertText: '' },
  });

  // The form stays mounted behind the screen on which the user corrects the text.
  useEffect(() => {
    if (previousText && !getFieldState('sourceText').isDirty) {
      resetField('sourceText', { defaultValue: previousText });
    }
  }, [getFieldState, previousText, resetField]);

  const analysis = useCancellableAction(async (signal) => {
    if (!(await trigger())) {
      return showToast('Not analysed yet. Check the answers marked in red.', 'danger');
    }
    const values = getValues();
    const source = cvInput === 'file' ? (values.file ?? previousFile) : values;
    const { uri: fileUri, fileName = null, pageCount = null, sourceText } = source;
    const cvFields = { fileUri, fileName, pageCount, sourceText };
    const jobFields = toJobFields(job, values.advertText);
    const cvDoc = await dispatch(analyseCv({ ...cvFields, ...jobFields }, signal));
    reset({ ...values, file: null });
    navigation.navigate('CvResult', { cvDocId: cvDoc.id });
  });

  return { control, cvInput, setCvInput, previousFile, analysis };
}
