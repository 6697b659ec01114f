import { showToast } from '../Toasts';

/** The onInvalid handler of a long form, whose invalid field can be off the screen. */
export function showInvalidFormToast() {
  showToast('Not saved yet. Check the answers marked in red.', 'danger');
}
