import { v5 as createNameBasedUuid } from 'uuid';

// Stored records depend on this value and on the format of the name: neither can change.
const NAMESPACE = '6f1d7c52-3b0e-4a57-9c43-8e2a5d90b1f4';

/** Returns the same UUID on every device for the same parts, so that all create one record. */
export function deriveId(...parts) {
  return createNameBasedUuid(parts.join('/'), NAMESPACE);
}

/** The personId of the account holder. */
export const SELF_ID = 'self';

export function getPersonId({ dependant }) {
  return dependant?.id ?? SELF_ID;
}
