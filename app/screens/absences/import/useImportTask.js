import { useState } from 'react';

import { parseTrips } from '../../../domain/tripImport/parseTrips';
import { createImportSource } from '../../../domain/tripImport/readTripFile';
import { useCancellableAction } from '../../../hooks/useCancellableAction';
import { AppError } from '../../../services/AppError';

const waitForPaint = () =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/**
 * Reads and parses an input in steps. Between them, progress is drawn and a cancellation applies.
 *
 * @param {(loadSource: (name: string, readSheets: () => object[]) => Promise<void>) => Promise<void>} action
 * @param {(source: object) => void} onLoad Receives the result of createImportSource.
 * @returns progress is { label, percent }, or null unless it is running.
 */
export function useImportTask(action, onLoad) {
  const [progress, setProgress] = useState(null);

  const { runAction, ...task } = useCancellableAction((signal) => {
    async function startStep(label, percent) {
      setProgress({ label, percent });
      await waitForPaint();
      if (signal.aborted) throw new AppError('cancelled', `signal was aborted before "${label}"`);
    }

    async function loadSource(name, readSheets) {
      await startStep('Opening your trips', 0);
      onLoad(createImportSource(name, await parseSheets(await readSheets(), startStep)));
    }

    return action(loadSource).finally(() => setProgress(null));
  });

  function startTask() {
    runAction();
  }

  return { ...task, progress, startTask };
}

async function parseSheets(sheets, startStep) {
  const parsedSheets = [];
  for (const [index, sheet] of sheets.entries()) {
    const label =
      sheets.length > 1 ? `Reading sheet ${index + 1} of ${sheets.length}` : 'Reading the dates';
    await startStep(label, ((index + 1) / (sheets.length + 1)) * 100);
    parsedSheets.push({ ...sheet, result: parseTrips(sheet.text) });
  }
  await startStep('Preparing the preview', 100);
  return parsedSheets;
}
