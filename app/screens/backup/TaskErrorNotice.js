import { Notice } from '../../components/Notice';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { getErrorMessage } from '../../services/errorMessages';

/** Shows why a backup or restore failed. outcomeText says what that means for the user's data. */
export function TaskErrorNotice({ error, outcomeText }) {
  if (!error) return null;
  return (
    <>
      <Notice
        role="alert"
        tone="danger"
        title={getErrorMessage(error)}
        text={describeOutcome(error, outcomeText)}
      />
      {error.code === 'unsent_changes' && <SyncBanner />}
    </>
  );
}

function describeOutcome({ code, fileName }, outcomeText) {
  switch (code) {
    case 'cannot_decrypt':
      return `The password is wrong, or the file is damaged. ${outcomeText}`;
    case 'backup_file_unavailable':
      return `It is “${fileName}”. ${outcomeText} Check your internet and free space, then try again.`;
    case 'restore_unconfirmed':
      return 'Your data is either fully restored or unchanged. It is safe to try again.';
    default:
      return outcomeText;
  }
}
