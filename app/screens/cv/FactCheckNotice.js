import { Notice } from '../../components/Notice';
import { formatCount } from '../../domain/format';
import { getErrorMessage } from '../../services/errorMessages';

export function FactCheckNotice({ factCheck: { openFacts, isCleared, error, retryCheck } }) {
  if (error) {
    return (
      <Notice
        role="alert"
        tone="danger"
        title="We must check this draft before you export it"
        text={getErrorMessage(error)}
        actionLabel="Retry"
        onPress={retryCheck}
      />
    );
  }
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
