import { showToast } from '../Toasts';

/** The onInvalid handler of a long form, whose invalid field can be off the screen. */
export function showInvalidFormToast() {
  showToast('Not saved yet. Some answers need a look.', 'danger');
}
