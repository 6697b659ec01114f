import { FolderOpen } from '@tamagui/lucide-icons/icons/FolderOpen';
import { SearchX } from '@tamagui/lucide-icons/icons/SearchX';
import { useDeferredValue, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { AttachmentRow } from '../../components/attachments/AttachmentRow';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/forms/SearchField';
import { ListScreen } from '../../components/ListScreen';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Text } from '../../components/Text';
import { describeStorageUse } from '../../domain/evidence/attachments';
import { formatRequirementLabel, searchDocuments } from '../../domain/evidence/documents';
import { formatCount } from '../../domain/format';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectDocuments, selectUnassignedCount } from '../../store/attachments/documentSelectors';
import { selectAttachments } from '../../store/attachments/selectors';

const getDocumentId = ({ attachment }) => attachment.id;
const getSectionTitle = ({ step }) => step?.title ?? 'Not on a checklist';

/** Lists every file. The `query` parameter fills the search box. */
export function DocumentsScreen({ navigation, route }) {
  const documents = useSelector(selectDocuments);
  const refresh = useSyncRefresh();
  const [query, setQuery] = useState(route.params?.query ?? '');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchDocuments(documents, deferredQuery),
    [documents, deferredQuery],
  );

  if (documents.length === 0) {
    return (
      <Screen refresh={refresh}>
        <EmptyState
          icon={FolderOpen}
          title="No documents yet"
          text="Attach files to your checklist items, and find them all here."
        >
          <Button
            label="Open your roadmap"
            onPress={() => navigation.popTo('Tabs', { screen: 'Roadmap' })}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ListScreen
      variant="rows"
      items={matches}
      keyExtractor={getDocumentId}
      getSectionTitle={getSectionTitle}
      renderItem={renderDocument}
      refresh={refresh}
      header={<DocumentsHeader query={query} onChangeQuery={setQuery} />}
      emptyState={
        <EmptyState
          icon={SearchX}
          tone="info"
          title="No documents match"
          text="Try a file name, a checklist item or a person."
        >
          <Button label="Show all documents" onPress={() => setQuery('')} />
        </EmptyState>
      }
    />
  );
}

function DocumentsHeader({ query, onChangeQuery }) {
  const attachments = useSelector(selectAttachments);
  const unassignedCount = useSelector(selectUnassignedCount);
  return (
    <>
      <SyncBanner />
      <SearchField
        label="Search documents"
        placeholder="File, item or person"
        value={query}
        onChange={onChangeQuery}
      />
      <Text variant="caption">{describeStorageUse(attachments)}</Text>
      {unassignedCount > 0 && (
        <Notice
          tone="warning"
          title={`We kept ${formatCount(unassignedCount, 'file')} from deleted checklist items.`}
          text="Open a file to move it to another item, or to delete it."
        />
      )}
    </>
  );
}

function renderDocument({ attachment, requirement, personName }) {
  return (
    <AttachmentRow
      attachment={attachment}
      subtitle={requirement && formatRequirementLabel(requirement, personName)}
    />
  );
}
