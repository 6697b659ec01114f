-- Contains public sector information licensed under the Open Government Licence v3.0.

CREATE TEMPORARY TABLE sources (key text, url text, date date) ON COMMIT DROP;
INSERT INTO sources VALUES
    ('rules', 'https://www.gov.uk/guidance/immigration-rules', '2026-08-02'),
    ('residence', 'https://www.gov.uk/guidance/immigration-rules/immigration-rules-appendix-continuous-residence', '2026-08-02'),
    ('changes', 'https://www.gov.uk/government/publications/statement-of-changes-to-the-immigration-rules-hc-791-10-december-2026', '2026-12-15'),
    ('naturalisation', 'https://www.gov.uk/government/publications/naturalisation-as-a-british-citizen-by-discretion-nationality-policy-guidance', '2025-11-11'),
    ('fees', 'https://www.gov.uk/government/publications/visa-regulations-revised-table', '2026-10-08'),
    ('surcharge', 'https://www.gov.uk/healthcare-immigration-application', '2027-01-08');

INSERT INTO absence_rules (
    id, window_days, max_days_in_window, total_years, max_total_days, final_year_max, max_continuous_months,
    source_url, source_date
)
SELECT id, window_days, window_max, total_years, total_max, final_year_max, continuous_months, url, date
FROM (VALUES
    ('uk_settlement', 365, 180, NULL, NULL, NULL, NULL, 'residence'),
    ('uk_no_limit', NULL, NULL, NULL, NULL, NULL, NULL, 'rules'),
    ('uk_ilr', NULL, NULL, NULL, NULL, NULL, 24, 'rules'),
    ('uk_citizenship', NULL, NULL, 5, 450, 90, NULL, 'naturalisation'),
    ('uk_citizenship_spouse', NULL, NULL, 3, 270, 90, NULL, 'naturalisation')
) AS rules (id, window_days, window_max, total_years, total_max, final_year_max, continuous_months, source)
JOIN sources ON sources.key = source;

INSERT INTO pathways (
    key, stage, position, title, description, qualifying_months, counted_visa_types, absence_rule_id,
    early_application_days, effective_start_date, effective_end_date, deadline_days, source_url, source_date
)
SELECT work.key, 'settlement', position, title, description, months, '{skilled_worker,other_work}', 'uk_settlement',
    28, start_date::date, end_date::date, deadline_days, url, date
FROM (VALUES
    ('work_before_2027', 0, 'Five years under the current rules',
     'Any Skilled Worker who can apply by 26 Jan 2027.',
     60, NULL, '2027-01-26', NULL),
    ('work_high_salary', 1, 'I am paid £50,271 or more',
     'By my sponsor. This is a one-off chance, with a deadline.',
     60, '2027-01-27', NULL, 28),
    ('work_public_service', 2, 'I work in public service',
     'In a listed degree-level job, such as doctor, nurse or teacher, for all 5 years.',
     60, '2027-01-27', NULL, NULL),
    ('work_care', 3, 'I work in care, health or education',
     'In a listed job, and I applied for this route before the May 2025 White Paper. Care workers must have earned £25,000 in the last 12 months. This is a one-off chance, with a deadline.',
     60, '2027-01-27', NULL, 28),
    ('work_standard', 4, 'None of these',
     'The standard path for Skilled Workers. It is not yet clear which other visas count towards it.',
     120, '2027-01-27', NULL, NULL)
) AS work (key, position, title, description, months, start_date, end_date, deadline_days)
JOIN sources ON sources.key = 'changes';

INSERT INTO pathways (
    key, stage, position, title, description, qualifying_months, counted_visa_types, period_start_basis,
    absence_rule_id, early_application_days, source_url, source_date
)
SELECT family.key, 'settlement', position, title, description, months, visa_types::visa_type[],
    basis::period_start_basis, rule_id, 28, url, date
FROM (VALUES
    ('partner_five_year', 10, 'I am on the 5-year partner route',
     'My decision letter says 5 years, and I have been with the same partner throughout.',
     60, '{spouse_partner}', 'first_entry', 'uk_no_limit'),
    ('parent_five_year', 11, 'I am on the 5-year parent route',
     'My visa is as the parent of a child in the UK, and my decision letter says 5 years.',
     60, '{family}', 'first_entry', 'uk_no_limit'),
    ('family_ten_year', 12, 'I am on the 10-year route',
     'My decision letter says 10 years, on the family or private life route.',
     120, '{spouse_partner,family}', 'visa_start', 'uk_settlement')
) AS family (key, position, title, description, months, visa_types, basis, rule_id)
JOIN sources ON sources.key = 'rules';

INSERT INTO pathways (
    key, stage, position, title, description, qualifying_months, absence_rule_id, wait_months,
    requires_british_spouse, source_url, source_date
)
SELECT citizenship.key, 'citizenship', position, title, description, months, rule_id, wait_months, is_spouse, url, date
FROM (VALUES
    ('citizenship_standard', 20, 'Naturalisation',
     'You are 18 or over, have lived in the UK for 5 years, and have been settled for 12 months.',
     60, 'uk_citizenship', 12, false),
    ('citizenship_spouse', 21, 'Naturalisation as a spouse',
     'You are 18 or over, are the spouse or civil partner of a British citizen, have lived in the UK for 3 years, and are settled on the day you apply.',
     36, 'uk_citizenship_spouse', 0, true)
) AS citizenship (key, position, title, description, months, rule_id, wait_months, is_spouse)
JOIN sources ON sources.key = 'naturalisation';

INSERT INTO fees (key, title, amount_pence, unit, source_url, source_date)
SELECT charges.key, title, pounds * 100, unit::fee_unit, url, date
FROM (VALUES
    ('ilr', 'Settlement (ILR) application', 3226, 'application', 'fees'),
    ('naturalisation', 'Citizenship application', 1709, 'application', 'fees'),
    ('ceremony', 'Citizenship ceremony', 130, 'application', 'fees'),
    ('child_registration', 'Registering a child as British', 1000, 'application', 'fees'),
    ('skilled_worker_short', 'Skilled Worker visa, up to 3 years', 943, 'application', 'fees'),
    ('skilled_worker_long', 'Skilled Worker visa, over 3 years', 1865, 'application', 'fees'),
    ('health_care_short', 'Health and Care visa, up to 3 years', 324, 'application', 'fees'),
    ('health_care_long', 'Health and Care visa, over 3 years', 628, 'application', 'fees'),
    ('student', 'Student visa', 558, 'application', 'fees'),
    ('graduate', 'Graduate visa', 937, 'application', 'fees'),
    ('family', 'Partner or parent visa', 1407, 'application', 'fees'),
    ('life_in_uk', 'Life in the UK test', 50, 'application', 'fees'),
    ('health_surcharge', 'Health surcharge', 1035, 'year', 'surcharge'),
    ('health_surcharge_reduced', 'Health surcharge, students and under-18s', 776, 'year', 'surcharge')
) AS charges (key, title, pounds, unit, source)
JOIN sources ON sources.key = source;

INSERT INTO requirement_templates (key, category, title, help) VALUES
    ('passport', 'document', 'Current passport', 'Save the photo page, and check that it is linked to your UKVI account.'),
    ('earlier_passports', 'document', 'Earlier passports', 'Every page with a stamp, for the whole qualifying period.'),
    ('evisa', 'document', 'Your eVisa', 'It shows your real expiry date. A residence card dated 31 Dec 2024 does not.'),
    ('decision_letter', 'document', 'Home Office decision letter', 'The letter or e-mail that granted your visa. It names your route and dates.'),
    ('earlier_grants', 'document', 'Letters for all your visas', 'They show that you had permission for the whole period.'),
    ('translations', 'document', 'Certified translations', 'Needed for anything not in English or Welsh. Tick this if you need none.'),
    ('sponsorship_record', 'document', 'Certificate of sponsorship', 'Ask your employer for a copy. It shows your job code and salary.'),
    ('new_sponsorship', 'document', 'New certificate of sponsorship', 'It must be less than 3 months old on the day you apply.'),
    ('job_details', 'document', 'Job title, code and salary', 'They must match your certificate of sponsorship.'),
    ('employment_contract', 'document', 'Employment contract', 'Keep each contract, and every letter about a change of role or pay.'),
    ('employer_letter', 'document', 'Employer letter', 'Your sponsor confirms that you are still needed, and what you will be paid.'),
    ('travel_records', 'document', 'Travel records', 'Keep tickets and bookings. Passports are often not stamped.'),
    ('absence_list', 'document', 'List of your trips abroad', 'The form asks for the country, dates and reason for each trip.'),
    ('permitted_absence_proof', 'document', 'Proof for any permitted absence', 'Only if you ask for days not to be counted, for example for serious illness. Tick this if you have none.'),
    ('cas', 'document', 'Confirmation of Acceptance for Studies (CAS)', 'Keep the number. You may be asked for it if you apply for a Graduate visa.'),
    ('degree_certificate', 'document', 'Degree certificate or transcript', 'Employers ask for it, and a UK degree can prove your English.'),
    ('job_offer', 'document', 'Written job offer', 'Ask the employer to confirm that they will sponsor you.'),
    ('partner_status', 'document', 'Your partner’s status', 'Their British passport, or proof that they are settled.'),
    ('relationship_proof', 'document', 'Proof of your relationship', 'A marriage or civil partnership certificate, or proof of 2 years together.'),
    ('cohabitation_proof', 'document', 'Proof that you live together', 'Aim for six letters from three sources, spread across the whole period.'),
    ('housing_proof', 'document', 'Proof of your home', 'A tenancy agreement, mortgage statement or letter from the owner.'),
    ('child_birth_certificate', 'document', 'Your child’s birth certificate', 'The full version, which names the parents.'),
    ('child_status', 'document', 'Your child’s status', 'Their British passport, or proof of their permission to live here.'),
    ('parental_responsibility', 'document', 'Proof that you care for your child', 'For example letters from a school or doctor, or a court order. Check the list on your form.'),
    ('ilr_proof', 'document', 'Proof of settlement (ILR)', 'Your eVisa or decision letter, showing the day it was granted.'),
    ('british_spouse_proof', 'document', 'Spouse’s passport and marriage certificate', 'Only if you apply as the spouse or civil partner of a British citizen. Otherwise tick this.'),
    ('naturalisation_certificate', 'document', 'Certificate of naturalisation', 'Check every detail on it. You need it for a British passport.'),
    ('biometrics', 'biometrics', 'Fingerprints and photo', 'After you apply, you are told whether to use the app or book an appointment.'),
    ('english_work_switch', 'language_test', 'English for a Skilled Worker visa', 'Level B2, from an approved test or a degree taught in English.'),
    ('english_work_extension', 'language_test', 'English for your extension', 'Level B2, or B1 if your current visa was granted at B1.'),
    ('english_work_settlement', 'language_test', 'English for settlement', 'Level B2 in speaking and listening, if you apply from 26 Mar 2027.'),
    ('english_family_extension', 'language_test', 'English for your extension', 'Level A2 in speaking and listening, on the 5-year route.'),
    ('english_family_settlement', 'language_test', 'English for settlement', 'Level B1 in speaking and listening, or B2 if you apply from 26 Mar 2027.'),
    ('english_citizenship', 'language_test', 'English for citizenship', 'Level B1. Check whether the proof you used for settlement is accepted.'),
    ('payslip_history', 'financial', 'Payslips for each year', 'Download them now. You may lose access if you change jobs.'),
    ('tax_summaries', 'financial', 'P60 for each tax year', 'Your employer gives you this summary of your pay after 5 April.'),
    ('latest_payslips', 'financial', 'Latest payslips', 'They must show the pay in your employer’s letter.'),
    ('bank_statements', 'financial', 'Bank statements', 'They must show the same pay arriving in your account.'),
    ('salary_threshold', 'financial', 'Salary meets the rules', 'Usually £41,700 and the going rate for your job. Lower bands apply to some people.'),
    ('maintenance_funds', 'financial', 'Savings to support yourself', '£1,270 held for 28 days, unless you have been in the UK for 12 months.'),
    ('partner_income', 'financial', 'Income meets the rules', 'On the 5-year route: £29,000 a year, or £18,600 if you first applied before 11 Apr 2024.'),
    ('income_evidence', 'financial', 'Payslips and bank statements', 'Six months of each, for every income that you rely on.'),
    ('income_employer_letter', 'financial', 'Employer letter about income', 'It confirms the job, the pay and how long it has been paid.'),
    ('adequate_maintenance', 'financial', 'Proof that you can support your family', 'Show your income and housing costs, with payslips and bank statements.'),
    ('life_in_uk_study', 'other', 'Study the official handbook', 'The questions come from the Life in the UK handbook.'),
    ('life_in_uk_pass', 'other', 'Life in the UK pass', 'Keep your reference number. One pass serves for settlement and citizenship.'),
    ('sponsor_licensed', 'other', 'Employer is a licensed sponsor', 'Check the Home Office register. A licence can be withdrawn.'),
    ('course_completed', 'other', 'Course completed', 'Students must complete their course before they switch to a work visa.'),
    ('graduate_option', 'other', 'Decide about a Graduate visa', 'It gives you 18 months to find a job (3 years after a doctorate), once only. That time does not count towards settlement. Apply in the UK, after your university reports that you have finished.'),
    ('path_conditions', 'other', 'Check which path is yours', 'Read each path’s conditions, then save your choice on the Eligibility screen.'),
    ('extension_decision', 'other', 'Decide whether to extend', 'On the longer path your visa ends first, so you must apply to extend before it expires.'),
    ('submit_before_expiry', 'other', 'Apply online before your visa expires', 'Your permission then continues while you wait. Travelling outside the UK, Ireland, the Channel Islands or the Isle of Man withdraws the application.'),
    ('submit_settlement', 'other', 'Send your application', 'Apply inside your dates, never earlier. Travelling outside the UK, Ireland, the Channel Islands or the Isle of Man while you wait withdraws it.'),
    ('good_character', 'other', 'Good character', 'You must declare convictions, fines, tax problems and any breach of visa rules. Get advice if you have any.'),
    ('referees', 'other', 'Two referees', 'Ask them early, and check on GOV.UK that each one qualifies.'),
    ('first_day_presence', 'other', 'In the UK on the first day of the period', 'You must have been here 5 years before you apply, or 3 years as a citizen’s spouse.'),
    ('submit_citizenship', 'other', 'Send your application', 'You can travel while you wait for this decision.'),
    ('ceremony', 'other', 'Book and attend your ceremony', 'Your invitation gives the deadline. You become a citizen at the ceremony.');

INSERT INTO requirement_templates (key, category, title, help, fee_key) VALUES
    ('fee_life_in_uk', 'fee', 'Book the Life in the UK test', 'Book on GOV.UK only, with the exact name on your ID.', 'life_in_uk'),
    ('fee_skilled_worker', 'fee', 'Visa fee', 'For a visa of over 3 years. Shorter visas and Health and Care visas cost less.', 'skilled_worker_long'),
    ('fee_family', 'fee', 'Visa fee', 'Paid online when you apply, for each person.', 'family'),
    ('fee_health_surcharge', 'fee', 'Health surcharge', 'Paid in advance for the whole visa. Check whether you are exempt.', 'health_surcharge'),
    ('fee_ilr', 'fee', 'Settlement fee', 'Paid online when you apply. Each dependant pays the full fee.', 'ilr'),
    ('fee_naturalisation', 'fee', 'Citizenship fee', 'Paid online when you apply.', 'naturalisation'),
    ('fee_ceremony', 'fee', 'Ceremony fee', 'Paid together with the citizenship fee.', 'ceremony');

CREATE TEMPORARY TABLE steps (
    key text, kind step_kind, title text, anchor step_anchor, offset_months integer, source text, requirement_keys text[]
) ON COMMIT DROP;
INSERT INTO steps VALUES
    ('work_records', 'preparation', 'Save your visa records', 'visa_start', 1, 'rules',
     '{passport,evisa,decision_letter,sponsorship_record}'),
    ('student_records', 'preparation', 'Save your visa records', 'visa_start', 1, 'rules',
     '{passport,evisa,decision_letter,cas}'),
    ('graduate_records', 'preparation', 'Save your visa records', 'visa_start', 1, 'rules',
     '{passport,evisa,decision_letter,degree_certificate}'),
    ('partner_records', 'preparation', 'Save your visa records', 'visa_start', 1, 'rules',
     '{passport,evisa,decision_letter,relationship_proof}'),
    ('parent_records', 'preparation', 'Save your visa records', 'visa_start', 1, 'rules',
     '{passport,evisa,decision_letter,child_birth_certificate}'),
    ('ilr_records', 'preparation', 'Save your settlement records', 'visa_start', 0, 'naturalisation',
     '{passport,ilr_proof,travel_records}'),
    ('student_job_search', 'preparation', 'Find a sponsored job', 'switch_date', -2, 'rules',
     '{job_offer,salary_threshold,sponsor_licensed,course_completed,graduate_option}'),
    ('graduate_job_search', 'preparation', 'Find a sponsored job', 'switch_date', -3, 'rules',
     '{job_offer,salary_threshold,sponsor_licensed}'),
    ('work_switch', 'switch', 'Switch to a Skilled Worker visa', 'switch_date', 0, 'rules',
     '{passport,new_sponsorship,job_details,translations,english_work_switch,maintenance_funds,fee_skilled_worker,fee_health_surcharge,biometrics,submit_before_expiry}'),
    ('work_history', 'preparation', 'Build your work record', 'settlement_date', -12, 'rules',
     '{employment_contract,travel_records,payslip_history,tax_summaries}'),
    ('partner_history', 'preparation', 'Keep proof of your life together', 'settlement_date', -12, 'rules',
     '{cohabitation_proof,housing_proof,travel_records}'),
    ('parent_history', 'preparation', 'Keep proof of your family life', 'settlement_date', -12, 'rules',
     '{parental_responsibility,housing_proof,travel_records}'),
    ('path_confirmation', 'path_confirmation', 'Confirm your path or extend', 'visa_expiry', -4, 'rules',
     '{path_conditions,extension_decision}'),
    ('work_extension', 'extension', 'Extend your visa', 'visa_expiry', 0, 'rules',
     '{passport,new_sponsorship,job_details,translations,english_work_extension,salary_threshold,maintenance_funds,fee_skilled_worker,fee_health_surcharge,biometrics,submit_before_expiry}'),
    ('partner_extension', 'extension', 'Extend your visa', 'visa_expiry', 0, 'rules',
     '{passport,partner_status,relationship_proof,cohabitation_proof,housing_proof,translations,english_family_extension,partner_income,income_evidence,income_employer_letter,fee_family,fee_health_surcharge,biometrics,submit_before_expiry}'),
    ('parent_extension', 'extension', 'Extend your visa', 'visa_expiry', 0, 'rules',
     '{passport,child_birth_certificate,child_status,parental_responsibility,housing_proof,translations,english_family_extension,adequate_maintenance,fee_family,fee_health_surcharge,biometrics,submit_before_expiry}'),
    ('work_tests', 'preparation', 'Pass Life in the UK', 'settlement_date', -6, 'rules',
     '{english_work_settlement,life_in_uk_study,fee_life_in_uk,life_in_uk_pass}'),
    ('family_tests', 'preparation', 'Pass Life in the UK', 'settlement_date', -6, 'rules',
     '{english_family_settlement,life_in_uk_study,fee_life_in_uk,life_in_uk_pass}'),
    ('work_evidence', 'preparation', 'Gather your evidence', 'settlement_date', -3, 'rules',
     '{passport,earlier_passports,employer_letter,absence_list,permitted_absence_proof,translations,latest_payslips,bank_statements}'),
    ('partner_evidence', 'preparation', 'Gather your evidence', 'settlement_date', -3, 'rules',
     '{passport,earlier_grants,partner_status,relationship_proof,cohabitation_proof,housing_proof,absence_list,translations,partner_income,income_evidence,income_employer_letter}'),
    ('parent_evidence', 'preparation', 'Gather your evidence', 'settlement_date', -3, 'rules',
     '{passport,earlier_grants,child_birth_certificate,child_status,parental_responsibility,housing_proof,absence_list,translations,adequate_maintenance}'),
    ('work_settlement', 'settlement', 'Apply for settlement', 'settlement_date', 0, 'rules',
     '{sponsor_licensed,fee_ilr,biometrics,submit_settlement}'),
    ('family_settlement', 'settlement', 'Apply for settlement', 'settlement_date', 0, 'rules',
     '{fee_ilr,biometrics,submit_settlement}'),
    ('citizenship_evidence', 'preparation', 'Prepare for citizenship', 'citizenship_date', -2, 'naturalisation',
     '{passport,ilr_proof,earlier_passports,absence_list,british_spouse_proof,translations,english_citizenship,life_in_uk_pass,good_character,referees}'),
    ('citizenship_application', 'citizenship', 'Apply for citizenship', 'citizenship_date', 0, 'naturalisation',
     '{first_day_presence,fee_naturalisation,fee_ceremony,biometrics,submit_citizenship}'),
    ('citizenship_ceremony', 'preparation', 'Attend your ceremony', 'citizenship_date', 9, 'naturalisation',
     '{ceremony,naturalisation_certificate}');

INSERT INTO step_templates (key, kind, title, anchor, offset_months, source_url, source_date)
SELECT steps.key, kind, title, anchor, offset_months, url, date
FROM steps JOIN sources ON sources.key = source;

INSERT INTO step_template_requirements (step_key, requirement_key, position)
SELECT key, requirement_key, position
FROM steps, unnest(requirement_keys) WITH ORDINALITY AS items (requirement_key, position);

-- Each visa type has one list of steps and pathways up to settlement. A citizenship goal appends the second stage.
CREATE TEMPORARY TABLE routes ON COMMIT DROP AS
SELECT 'uk_' || visa_type || '_' || goal AS id, visa_type::visa_type, goal, rule_id, next_visa_months,
    step_keys::text[], pathway_keys::text[]
FROM (VALUES
    ('skilled_worker', 'uk_settlement', 60,
     '{work_records,work_history,work_tests,work_evidence,work_settlement,path_confirmation,work_extension}',
     '{work_before_2027,work_high_salary,work_public_service,work_care,work_standard}'),
    ('student', 'uk_settlement', 60,
     '{student_records,student_job_search,work_switch,work_history,work_tests,work_evidence,work_settlement,path_confirmation,work_extension}',
     '{work_high_salary,work_public_service,work_standard}'),
    ('graduate', 'uk_settlement', 60,
     '{graduate_records,graduate_job_search,work_switch,work_history,work_tests,work_evidence,work_settlement,path_confirmation,work_extension}',
     '{work_high_salary,work_public_service,work_standard}'),
    ('spouse_partner', 'uk_no_limit', 30,
     '{partner_records,partner_history,family_tests,partner_evidence,family_settlement,path_confirmation,partner_extension}',
     '{partner_five_year,family_ten_year}'),
    ('family', 'uk_no_limit', 30,
     '{parent_records,parent_history,family_tests,parent_evidence,family_settlement,path_confirmation,parent_extension}',
     '{parent_five_year,family_ten_year}'),
    ('ilr', 'uk_ilr', NULL, '{}', '{}'),
    ('citizenship', 'uk_no_limit', NULL, '{}', '{}')
) AS visas (visa_type, rule_id, next_visa_months, step_keys, pathway_keys)
CROSS JOIN unnest(enum_range(NULL::goal)) AS goal;

UPDATE routes SET step_keys = '{ilr_records}' WHERE id = 'uk_ilr_citizenship';
UPDATE routes
SET step_keys = step_keys || '{citizenship_evidence,citizenship_application,citizenship_ceremony}',
    pathway_keys = pathway_keys || '{citizenship_standard,citizenship_spouse}'
WHERE goal = 'citizenship' AND visa_type <> 'citizenship';

INSERT INTO route_templates (id, country, visa_type, goal, absence_rule_id, next_visa_months)
SELECT id, 'UK', visa_type, goal, rule_id, next_visa_months FROM routes;

INSERT INTO route_template_steps (template_id, step_key, position)
SELECT id, step_key, position * 10
FROM routes, unnest(step_keys) WITH ORDINALITY AS items (step_key, position);

INSERT INTO route_template_pathways (template_id, pathway_key)
SELECT id, unnest(pathway_keys) FROM routes;
