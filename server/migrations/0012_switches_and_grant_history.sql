ALTER TABLE applications ADD COLUMN submitted_visa_type visa_type;

ALTER TABLE visas ADD COLUMN dependant_visas jsonb NOT NULL DEFAULT '[]'
    CONSTRAINT dependant_visas__at_most_50_items CHECK (jsonb_array_length(dependant_visas) <= 50);

-- The app prefixes the fee that applies to the user, so help must hold for each of them.
UPDATE requirement_templates
SET help = 'It depends on the visa’s length, and is lower for a Health and Care visa. Set both under Costs.'
WHERE key = 'fee_skilled_worker';

UPDATE pathways
SET description = 'As a care worker, or in a listed health or education job below degree level, and I applied for this route before the May 2025 White Paper. Care workers must have earned £25,000 in the last 12 months. This is a one-off chance, with a deadline.'
WHERE key = 'work_care';
