-- Contains public sector information licensed under the Open Government Licence v3.0.

ALTER TABLE applications
    ADD COLUMN refused_settlement_date calendar_date,
    ADD COLUMN next_visa_months integer
        CONSTRAINT next_visa_months__between_6_and_120 CHECK (next_visa_months BETWEEN 6 AND 120),
    ADD COLUMN is_health_and_care boolean NOT NULL DEFAULT false;

ALTER TABLE dependants
    ADD COLUMN residence_start_date calendar_date,
    ADD COLUMN pathway_key text CONSTRAINT pathway_key__at_most_100_characters CHECK (char_length(pathway_key) <= 100);

CREATE TABLE dependant_requirements (
    step_key content_key REFERENCES step_templates ON DELETE CASCADE,
    requirement_key content_key REFERENCES requirement_templates,
    position integer NOT NULL,
    relationship relationship,
    min_age integer CHECK (min_age >= 0),
    max_age integer CHECK (max_age >= COALESCE(min_age, 0)),
    PRIMARY KEY (step_key, requirement_key)
);
COMMENT ON TABLE dependant_requirements IS 'Items that a step gains for each dependant who is included in the application.';
COMMENT ON COLUMN dependant_requirements.position IS 'Order within the item''s category.';
COMMENT ON COLUMN dependant_requirements.relationship IS 'Null applies to every relationship.';
COMMENT ON COLUMN dependant_requirements.min_age IS 'Lowest age, on the day of the application that the step leads to.';
COMMENT ON COLUMN dependant_requirements.max_age IS 'Highest age, on the day of the application that the step leads to.';

CREATE TABLE fee_overrides (
    fee_key content_key REFERENCES fees ON DELETE CASCADE,
    position integer,
    requires_health_and_care boolean NOT NULL DEFAULT false,
    max_visa_months integer CHECK (max_visa_months > 0),
    replacement_fee_key content_key REFERENCES fees,
    PRIMARY KEY (fee_key, position)
);
COMMENT ON TABLE fee_overrides IS 'Cases in which the cost forecast charges another fee in place of fee_key.';
COMMENT ON COLUMN fee_overrides.position IS 'The first override that matches applies.';
COMMENT ON COLUMN fee_overrides.requires_health_and_care IS 'Matches only a Health and Care visa.';
COMMENT ON COLUMN fee_overrides.max_visa_months IS 'Matches only a visa of at most this length. Null matches any length.';
COMMENT ON COLUMN fee_overrides.replacement_fee_key IS 'Null means that nothing is charged.';

INSERT INTO fee_overrides VALUES
    ('skilled_worker_long', 1, true, 36, 'health_care_short'),
    ('skilled_worker_long', 2, true, NULL, 'health_care_long'),
    ('skilled_worker_long', 3, false, 36, 'skilled_worker_short'),
    ('health_surcharge', 1, true, NULL, NULL),
    ('health_surcharge_reduced', 1, true, NULL, NULL);

INSERT INTO requirement_templates (key, category, title, help, fee_key) VALUES
    ('dependant_passport', 'document', 'Passport', 'Save the photo page, and check that it is linked to their own UKVI account.', NULL),
    ('dependant_evisa', 'document', 'eVisa', 'Each person has their own, and its dates can differ from yours.', NULL),
    ('dependant_absence_list', 'document', 'List of trips abroad', 'Their own trips, with the country, dates and reason for each.', NULL),
    ('fee_health_surcharge_child', 'fee', 'Health surcharge', 'The rate for under-18s, paid in advance for the whole visa.', 'health_surcharge_reduced'),
    ('fee_child_registration', 'fee', 'Child registration fee', 'Under-18s are registered as British instead of being naturalised.', 'child_registration');

INSERT INTO dependant_requirements (step_key, requirement_key, position, relationship, min_age, max_age)
SELECT unnest(step_keys::text[]), requirement_key, position, relationship::relationship, min_age, max_age
FROM (VALUES
    ('records', '{work_records,student_records,graduate_records,partner_records,parent_records}'),
    ('visa', '{work_switch,work_extension,partner_extension,parent_extension}'),
    ('work_visa', '{work_switch,work_extension}'),
    ('family_visa', '{partner_extension,parent_extension}'),
    ('tests', '{work_tests,family_tests}'),
    ('evidence', '{work_evidence,partner_evidence,parent_evidence}'),
    ('settlement', '{work_settlement,family_settlement}'),
    ('citizenship_evidence', '{citizenship_evidence}'),
    ('citizenship', '{citizenship_application}'),
    ('ceremony', '{citizenship_ceremony}')
) AS step_groups (name, step_keys)
JOIN (VALUES
    ('records', 1, 'dependant_passport', NULL, NULL, NULL),
    ('records', 2, 'dependant_evisa', NULL, NULL, NULL),
    ('visa', 1, 'dependant_passport', NULL, NULL, NULL),
    ('visa', 2, 'relationship_proof', 'partner', NULL, NULL),
    ('visa', 3, 'child_birth_certificate', 'child', NULL, NULL),
    ('work_visa', 4, 'fee_skilled_worker', NULL, NULL, NULL),
    ('family_visa', 4, 'fee_family', NULL, NULL, NULL),
    ('visa', 5, 'fee_health_surcharge', NULL, 18, NULL),
    ('visa', 6, 'fee_health_surcharge_child', NULL, NULL, 17),
    ('visa', 7, 'biometrics', NULL, NULL, NULL),
    ('tests', 1, 'english_family_settlement', NULL, 18, NULL),
    ('tests', 2, 'fee_life_in_uk', NULL, 18, NULL),
    ('tests', 3, 'life_in_uk_pass', NULL, 18, NULL),
    ('evidence', 1, 'dependant_passport', NULL, NULL, NULL),
    ('evidence', 2, 'relationship_proof', 'partner', NULL, NULL),
    ('evidence', 3, 'dependant_absence_list', 'partner', NULL, NULL),
    ('evidence', 4, 'child_birth_certificate', 'child', NULL, NULL),
    ('settlement', 1, 'fee_ilr', NULL, NULL, NULL),
    ('settlement', 2, 'biometrics', NULL, NULL, NULL),
    ('citizenship_evidence', 1, 'dependant_passport', NULL, NULL, NULL),
    ('citizenship_evidence', 2, 'child_birth_certificate', 'child', NULL, 17),
    ('citizenship_evidence', 3, 'ilr_proof', NULL, 18, NULL),
    ('citizenship_evidence', 4, 'dependant_absence_list', NULL, 18, NULL),
    ('citizenship_evidence', 5, 'english_citizenship', NULL, 18, NULL),
    ('citizenship_evidence', 6, 'life_in_uk_pass', NULL, 18, NULL),
    ('citizenship_evidence', 7, 'good_character', NULL, 18, NULL),
    ('citizenship_evidence', 8, 'referees', NULL, 18, NULL),
    ('citizenship', 1, 'fee_naturalisation', NULL, 18, NULL),
    ('citizenship', 2, 'fee_ceremony', NULL, 18, NULL),
    ('citizenship', 3, 'fee_child_registration', NULL, NULL, 17),
    ('citizenship', 4, 'biometrics', NULL, NULL, NULL),
    ('ceremony', 1, 'naturalisation_certificate', NULL, 18, NULL)
) AS items (name, position, requirement_key, relationship, min_age, max_age) USING (name);
