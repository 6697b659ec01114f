import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ImportPreview } from './ImportPreview';
import { ImportSourceForm } from './ImportSourceForm';
import { FormExitGuard } from '../../../components/forms/FormExitGuard';

/** The user's decisions about the rows of one sheet. */
const NO_EDITS = { dateOrder: null, correctedRows: [], excludedRowNumbers: [] };

/** Takes a file or pasted text, and saves its trips only after a preview. */
export function ImportTripsScreen({ route }) {
  const form = useForm({
    defaultValues: { personId: route.params.personId, pastedText: '', ...NO_EDITS },
  });
  const [source, setSource] = useState(null);

  /** @param {{ name: string, sheets: object[], sheet: object } | null} nextSource */
  function changeSource(nextSource) {
    for (const [name, value] of Object.entries(NO_EDITS)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    setSource(nextSource);
  }

  return (
    <>
      {source ? (
        <ImportPreview form={form} source={source} onChangeSource={changeSource} />
      ) : (
        <ImportSourceForm control={form.control} onLoad={changeSource} />
      )}
      <FormExitGuard control={form.control} />
    </>
  );
}
