import { useState } from 'react';

import { ImportOptions } from './ImportOptions';
import { ImportRow } from './ImportRow';
import { RowCorrectionSheet } from './RowCorrectionSheet';
import { useImportRows } from './useImportRows';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/forms/FieldError';
import { FormField } from '../../../components/forms/FormField';
import { ListScreen } from '../../../components/ListScreen';
import { formatCount } from '../../../domain/format';
import { TravellerTabs } from '../TravellerTabs';

export function ImportPreview({ form, source, onChangeSource }) {
  const { rows, dateOrder, setDateOrder, correctRow, toggleRow, saveRows } = useImportRows(
    form,
    source.sheet,
  );
  const [editedRow, setEditedRow] = useState(null);
  const readyCount = rows.filter(({ status }) => status === 'ready').length;
  const invalidCount = rows.filter(({ status }) => status === 'invalid').length;

  const header = (
    <>
      <FormField component={TravellerTabs} control={form.control} name="personId" />
      <ImportOptions
        source={source}
        rowCount={rows.length}
        dateOrder={dateOrder}
        onChangeSource={onChangeSource}
        onChangeDateOrder={setDateOrder}
      />
    </>
  );
  const footer = (
    <>
      {invalidCount > 0 && (
        <FieldError
          message={`${formatCount(invalidCount, 'row needs', 'rows need')} fixing and will not be added.`}
        />
      )}
      <Button
        label={readyCount > 0 ? `Add ${formatCount(readyCount, 'trip')}` : 'No trips to add'}
        disabled={readyCount === 0}
        onPress={saveRows}
      />
    </>
  );
  return (
    <>
      <ListScreen
        variant="rows"
        header={header}
        items={[...rows.filter((row) => !row.message), ...rows.filter((row) => row.message)]}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        getSectionTitle={({ message }) => (message ? 'Check these rows' : 'Ready to add')}
        renderItem={(row) => <ImportRow row={row} onToggle={toggleRow} onFix={setEditedRow} />}
        footer={footer}
      />
      {editedRow && (
        <RowCorrectionSheet
          row={editedRow}
          onSave={correctRow}
          onClose={() => setEditedRow(null)}
        />
      )}
    </>
  );
}
