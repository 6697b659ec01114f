import { Files } from '@tamagui/lucide-icons/icons/Files';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus';
import { getMatchLevel } from '../../domain/cv/cvDocs';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectCvDocs } from '../../store/cv/selectors';

export function CvDraftsScreen({ navigation }) {
  function renderCvDoc({ id, jobTitle, employer, matchScore, generatedText }) {
    const openResult = () => navigation.navigate('CvResult', { cvDocId: id });
    return (
      <>
        <ListRow title={jobTitle} subtitle={employer} onPress={openResult}>
          <ChipGroup marginTop="$xs">
            <Chip tone={getMatchLevel(matchScore).tone} label={`${matchScore}% match`} />
            {generatedText ? <Chip tone="info" label="Tailored CV" /> : null}
          </ChipGroup>
        </ListRow>
        <RecordSyncStatus recordId={id} onEdit={openResult} />
      </>
    );
  }

  return (
    <ListScreen
      variant="rows"
      items={useSelector(selectCvDocs)}
      refresh={useSyncRefresh()}
      renderItem={renderCvDoc}
      emptyState={
        <EmptyState icon={Files} title="No drafts" text="Each job that you analyse is kept here.">
          <Button label="Analyse a CV" onPress={() => navigation.goBack()} />
        </EmptyState>
      }
    />
  );
}
