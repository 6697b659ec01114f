import { Pencil } from '@tamagui/lucide-icons/icons/Pencil';
import { Share } from '@tamagui/lucide-icons/icons/Share';
import { Undo2 } from '@tamagui/lucide-icons/icons/Undo2';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { DraftNotice } from './DraftNotice';
import { DraftPreview } from './DraftPreview';
import { FactCard } from './FactCard';
import { FactCheckNotice } from './FactCheckNotice';
import { RegenerateButton } from './RegenerateButton';
import { useFactCheck } from './useFactCheck';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListScreen } from '../../components/ListScreen';
import { Notice } from '../../components/Notice';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus';
import { removeFact } from '../../domain/cv/draftText';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePremiumGuard } from '../../hooks/usePremiumGuard';
import { shareCvPdf } from '../../services/export/cvPdf';
import { saveRecord } from '../../store/records/thunks';
import { selectIsPremium } from '../../store/session/slice';

export function CvDraftScreen({ cvDoc, navigation }) {
  const { id: cvDocId, generatedText } = cvDoc;
  const adapters = useAdapters();
  const dispatch = useDispatch();
  const isPremium = useSelector(selectIsPremium);
  const requirePremium = usePremiumGuard();
  const factCheck = useFactCheck(cvDoc);
  const [removal, setRemoval] = useState(null);
  const pdfExport = useAsyncAction(() => shareCvPdf(adapters, generatedText));
  const saveDraft = (text) => dispatch(saveRecord({ ...cvDoc, generatedText: text }));
  const openEditor = requirePremium(() => navigation.navigate('CvDraftEdit', { cvDocId }));

  function handleRemove(fact) {
    const textAfter = removeFact(generatedText, fact);
    setRemoval({ fact, textBefore: generatedText, textAfter });
    saveDraft(textAfter);
  }

  return (
    <ListScreen
      header={
        <>
          <DraftNotice method={cvDoc.generationMethod} />
          <FactCheckNotice factCheck={factCheck} />
          {removal?.textAfter === generatedText && (
            <Notice
              icon={Undo2}
              text={`We removed the part that says “${removal.fact.text}”.`}
              actionLabel="Undo"
              onPress={() => saveDraft(removal.textBefore)}
            />
          )}
          <RecordSyncStatus recordId={cvDocId} onEdit={openEditor} />
        </>
      }
      items={factCheck.openFacts}
      renderItem={(fact) => (
        <FactCard
          fact={fact}
          onConfirm={() => factCheck.confirmFact(fact)}
          onRemove={() => handleRemove(fact)}
        />
      )}
      listFooter={
        <>
          <DraftPreview draftText={generatedText} />
          {isPremium && <RegenerateButton cvDocId={cvDocId} />}
        </>
      }
      footer={
        <>
          <ErrorNotice error={pdfExport.error} />
          <Button
            icon={Share}
            label="Export PDF"
            disabled={!factCheck.isCleared}
            isBusy={pdfExport.isRunning}
            onPress={pdfExport.runAction}
          />
          <Button variant="soft" icon={Pencil} label="Edit draft" onPress={openEditor} />
        </>
      }
    />
  );
}
