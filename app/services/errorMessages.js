import { OVERLAP_MESSAGE } from '../domain/absences/trips';

/** The user's words for each error `code`, whether the server or an adapter raised it. */
const MESSAGES = {
  absence_overlap: OVERLAP_MESSAGE,
  advert_without_skills:
    'We found no skills in this advert. Paste the whole advert, with what the employer asks for.',
  ai_busy: 'The AI service is busy. Try again in a minute.',
  ai_limit_reached: 'You have reached the daily limit of CV Studio. Try again tomorrow.',
  ai_malformed: 'The AI service gave an answer that we could not use. Please try again.',
  ai_refused: 'The AI service would not work on this CV or advert. Check the text and try again.',
  ai_timeout: 'The AI service took too long. Please try again.',
  ai_truncated: 'The answer was cut short. Try again, or shorten your CV or the advert.',
  ai_unavailable: 'The AI service is not available right now. Try again in a few minutes.',
  attachment_too_large: 'This file is too large. The limit is 20 MB.',
  backup_file_unavailable: 'We could not download one of your files.',
  backup_too_large:
    'You have too much text for one backup. The limit is 32 MB. Delete old CVs or tracked jobs.',
  backup_too_new: 'This backup was made by a newer version of Stayward. Update the app to open it.',
  backup_write_failed: 'We could not write the file. Check that your phone has free space.',
  batch_limit_exceeded: 'That is too much to save at once. The limit is 5,000 items.',
  billing_refused: 'The store did not accept the payment. You have not been charged.',
  billing_timeout: 'The store took too long to answer. If you were charged, tap Restore purchase.',
  cache_read_failed:
    'We could not open your data on this phone. If it keeps happening, sign out and in again to download it.',
  camera_denied: 'Stayward is not allowed to use the camera. You can choose a file instead.',
  cannot_decrypt: 'Cannot decrypt',
  cv_corrupt: 'This file is damaged, so we cannot read it.',
  cv_encrypted: 'This file has a password, so we cannot read it.',
  cv_file_too_long: 'This file holds too much text. The limit is 50,000 characters.',
  cv_no_text: 'This file is a scan or a picture, with no text that we can read.',
  cv_text_too_long:
    'The text is too long. The limit for a CV, an advert or a draft is 50,000 characters.',
  cv_too_complex: 'This file is too complex for us to read.',
  cv_unsupported_type: 'We can read only PDF and DOCX files.',
  daily_upload_limit_exceeded: 'You have uploaded a lot today. Try again in 24 hours.',
  database_unavailable: 'Stayward is not available right now. Try again in a few minutes.',
  file_copy_failed: 'We could not save this file. Check that your phone has free storage.',
  file_missing: 'This file is no longer on this phone. Delete it here and attach it again.',
  files_added: 'New files have arrived from another device. Check what restoring deletes.',
  import_empty: 'We found no rows. Each trip needs the day you left and the day you came back.',
  import_too_large: 'That is too much to import at once. The limit is 2 MB.',
  import_too_many_rows: 'That is too much to import at once. The limit is 5,000 rows.',
  import_unreadable:
    'This is not an Excel (.xlsx) or “CSV UTF-8” file, or it is damaged. Save it again as one of those, without a password, or paste the rows.',
  import_workbook_too_large:
    'This workbook holds more than 8 MB of cells. Copy your trips to a new file, or paste them.',
  invalid_code: 'Code invalid or expired',
  invalid_receipt: 'The store could not confirm this purchase.',
  invalid_text: 'The text holds a hidden character that cannot be saved. Type it again.',
  mail_unavailable: 'We could not send the e-mail. Try again in a few minutes.',
  network_error: 'Needs connection. Check your internet and try again.',
  no_purchase: 'We found no active purchase for your store account.',
  not_a_backup: 'This file is not a Stayward backup.',
  passcode_not_set: 'Set a passcode in your phone’s settings first.',
  picker_failed: 'We could not get that file. If it is in cloud storage, download it first.',
  payload_too_large: 'That is too much to send at once. Try it in smaller parts.',
  premium_required: 'This needs Premium.',
  print_failed: 'We could not make the PDF. Check that your phone has free space and try again.',
  purchase_in_use: 'This purchase belongs to another Stayward account. Sign in to that account.',
  purchases_unavailable:
    'We cannot confirm purchases right now. If you were charged, tap Restore purchase later.',
  record_limit_exceeded: 'Your account is full. The limit is 50,000 items.',
  resend_too_soon: 'We have just sent a code. Wait 30 seconds before you ask for another.',
  restore_unconfirmed: 'We could not confirm that the restore finished.',
  save_failed: 'We could not save the file there. Choose another folder, or use Share.',
  share_failed: 'We could not pass the file to another app. Please try again.',
  storage_quota_exceeded: 'Your 2 GB of storage is full. Delete files that you no longer need.',
  storage_unavailable: 'We cannot reach your files right now. Try again in a few minutes.',
  timeout: 'This is taking too long. Check your internet and try again.',
  too_many_attempts: 'Too many wrong codes. For your safety, try again in 24 hours.',
  too_many_codes: 'You have asked for many codes. Try again in an hour.',
  unexpected_response:
    'We could not reach Stayward. If you are on public Wi-Fi, sign in to it and try again.',
  unlock_failed: 'Your phone could not confirm that it is you. Try again.',
  unsent_changes: 'Some changes or files are only on this phone. Sync, fix or discard them first.',
  unsupported_media_type: 'We cannot use this type of file.',
  upload_not_found: 'This file did not reach your account. It needs to be uploaded again.',
  validation_failed: 'Some details were not accepted, or belong to something that was deleted.',
};

export function getErrorMessage(error) {
  return MESSAGES[error.code] ?? 'Something went wrong. Please try again.';
}

export function isConnectionError(error) {
  return error?.code === 'network_error' || error?.code === 'timeout';
}
