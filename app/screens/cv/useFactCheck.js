import { useState } from 'react';

import { useOnlineQuery } from '../../hooks/useOnlineQuery';
import { useGetUnsupportedFactsQuery } from '../../store/cv/queries';

/** Checks every version of the draft. isCleared is true only for the text that was checked. */
export function useFactCheck({ sourceText, generatedText }) {
  const [confirmedKeys, setConfirmedKeys] = useState([]);
  const { currentData, error, refetch } = useOnlineQuery(useGetUnsupportedFactsQuery, {
    sourceText,
    generatedText,
  });
  const lines = generatedText.split('\n');
  const openFacts = (currentData ?? [])
    .map((fact) => ({ ...fact, id: `${fact.lineIndex}/${fact.text}`, line: lines[fact.lineIndex] }))
    .filter((fact) => !confirmedKeys.includes(getConfirmationKey(fact)));

  return {
    openFacts,
    isCleared: currentData !== undefined && openFacts.length === 0,
    error,
    retryCheck: refetch,
    confirmFact: (fact) => setConfirmedKeys((keys) => [...keys, getConfirmationKey(fact)]),
  };
}

/** Includes the line, so that editing it withdraws the confirmation. */
function getConfirmationKey({ text, line }) {
  return `${text}\n${line}`;
}
