import { ScanText } from '@tamagui/lucide-icons/icons/ScanText';
import { useDispatch } from 'react-redux';

import { CvFileRow } from './CvFileRow';
import { MatchSummary } from './MatchSummary';
import { RequestButton } from './RequestButton';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { toJob } from '../../domain/cv/cvDocs';
import { formatCount } from '../../domain/format';
import { useCancellableAction } from '../../hooks/useCancellableAction';
import { generateDraft } from '../../store/cv/thunks';
import { deleteRecord } from '../../store/records/thunks';

export function CvResultScreen({ cvDoc, navigation }) {
  const { id: cvDocId, fileName, pageCount } = cvDoc;
  const dispatch = useDispatch();
  const openDraft = () => navigation.navigate('CvDraft', { cvDocId });
  const generation = useCancellableAction(async (signal) => {
    await dispatch(generateDraft(cvDocId, signal));
    openDraft();
  });

  const footer = cvDoc.generatedText ? (
    <Button label="Open tailored CV" onPress={openDraft} />
  ) : (
    <RequestButton action={generation} label="Generate tailored CV" busyLabel="Generating" />
  );
  return (
    <Screen footer={footer}>
      <MatchSummary cvDoc={cvDoc} />
      <ListCard>
        <CvFileRow
          title={fileName ?? 'Pasted text'}
          subtitle={pageCount && formatCount(pageCount, 'page')}
          onPress={() => navigation.popTo('CvStudio', { job: toJob(cvDoc) })}
        />
        <ListRow
          icon={ScanText}
          tone="neutral"
          title="Check the text we read"
          subtitle="Correct it, or add a skill that you have"
          onPress={() => navigation.navigate('CvSource', { cvDocId })}
        />
      </ListCard>
      <DeleteButton
        label="Delete analysis"
        consequence="Its tailored CV is deleted too. You cannot undo this."
        onDelete={() => dispatch(deleteRecord(cvDoc))}
      />
    </Screen>
  );
}
