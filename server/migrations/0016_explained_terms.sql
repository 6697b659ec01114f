-- `replace` leaves the content editor's other changes to these rows intact.
UPDATE requirement_templates SET help = replace(help, 'UKVI account', 'UK Visas and Immigration (UKVI) account');

UPDATE resources
SET summary = replace(summary, 'Add a new passport or address', 'Tell UK Visas and Immigration about a new passport or address')
WHERE id = 'evisa_update';

UPDATE pathways
SET description = replace(description, 'This is a one-off chance, with a deadline.', 'You get one chance to apply, and it has a deadline.');

UPDATE pathways
SET description = replace(description, 'the May 2025 White Paper', 'the government’s immigration plan (White Paper) of May 2025');
