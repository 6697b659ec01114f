export const STATUS_TONES = { ok: 'primary', warning: 'warning', over: 'danger' };
