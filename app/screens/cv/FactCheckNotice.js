import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../domain/format';

export function FactCheckNotice({ factCheck: { openFacts, isCleared, error, retryCheck } }) {
  if (error) return <ErrorNotice error={error} onRetry={retryCheck} />;
  if (isCleared) {
    return (
      <Notice
        tone="primary"
        title="Names, numbers, dates and skills checked"
        text="Read the rest before you send it."
      />
    );
  }
  if (openFacts.length === 0) {
    return <Notice title="Checking for new facts" text="We compare the draft with your CV." />;
  }
  return (
    <Notice
      role="alert"
      tone="warning"
      title={`${formatCount(openFacts.length, 'detail is', 'details are')} not in your CV`}
      text="Confirm or remove each one before you export. A false claim can cost you a job or a visa."
    />
  );
}
