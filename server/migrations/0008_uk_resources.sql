-- Contains public sector information licensed under the Open Government Licence v3.0.

INSERT INTO salary_thresholds (key, title, amount, description, source_url, source_date) VALUES
    ('general', 'General threshold', 41700,
     'The usual minimum for a Skilled Worker visa. Lower bands apply to some people and jobs.',
     'https://www.gov.uk/guidance/immigration-rules', '2026-08-02'),
    ('settlement', 'Five-year settlement', 50271,
     'From 27 Jan 2027, this pay is one way to settle after 5 years instead of 10.',
     'https://www.gov.uk/government/publications/statement-of-changes-to-the-immigration-rules-hc-791-10-december-2026', '2026-12-15');

INSERT INTO resources (id, kind, position, topic, title, summary, url, visa_types)
SELECT id, 'official', position, topic, title, summary, 'https://www.gov.uk' || path, visa_types::visa_type[]
FROM (VALUES
    ('skilled_worker', 100, 'Work', 'Skilled Worker visa', 'Apply, extend or switch', '/skilled-worker-visa', '{skilled_worker,student,graduate}'),
    ('skilled_worker_job', 110, 'Work', 'Eligible jobs and salaries', 'What your job must be and pay', '/skilled-worker-visa/your-job', '{skilled_worker,graduate}'),
    ('health_care_worker', 120, 'Work', 'Health and Care Worker visa', 'For NHS and adult social care jobs', '/health-care-worker-visa', '{}'),
    ('sponsor_licence_lost', 130, 'Work', 'If your sponsor loses their licence', 'What happens to your visa', '/employee-lose-sponsor-licence', '{skilled_worker}'),
    ('sponsor_register', 140, 'Work', 'Register of licensed sponsors', 'Employers that can sponsor workers', '/government/publications/register-of-licensed-sponsors-workers', '{student,graduate}'),
    ('student', 200, 'Study', 'Student visa', 'Apply or extend', '/student-visa', '{student}'),
    ('graduate', 210, 'Study', 'Graduate visa', 'Stay after you finish your course', '/graduate-visa', '{student,graduate}'),
    ('family', 300, 'Family', 'Family visas', 'Apply, extend or switch', '/uk-family-visa', '{spouse_partner,family}'),
    ('family_partner', 310, 'Family', 'Apply as a partner or spouse', 'Who qualifies and what to prove', '/uk-family-visa/partner-spouse', '{spouse_partner}'),
    ('family_parent', 320, 'Family', 'Apply as a parent', 'Who qualifies and what to prove', '/uk-family-visa/parent', '{family}'),
    ('family_income', 330, 'Family', 'Proof of income for partners', 'The financial requirement', '/uk-family-visa/proof-income-partner', '{spouse_partner}'),
    ('ilr', 400, 'Settlement', 'Indefinite leave to remain (ILR)', 'Check if you can settle', '/indefinite-leave-to-remain', '{ilr}'),
    ('ilr_skilled_worker', 410, 'Settlement', 'Settle as a Skilled Worker', 'Eligibility, documents and how to apply', '/indefinite-leave-to-remain-tier-2-t2-skilled-worker-visa', '{skilled_worker}'),
    ('ilr_partner', 420, 'Settlement', 'Settle as a partner', 'Eligibility, documents and how to apply', '/indefinite-leave-to-remain-family/partner-family-visa', '{spouse_partner}'),
    ('returning_resident', 430, 'Settlement', 'Returning Resident visa', 'If your ILR lapsed while you were abroad', '/returning-resident-visa', '{}'),
    ('citizenship', 500, 'Citizenship', 'British citizenship', 'Check if you can become a citizen', '/british-citizenship', '{citizenship}'),
    ('citizenship_ilr', 510, 'Citizenship', 'Citizenship after ILR', 'Eligibility, fees and how to apply', '/apply-citizenship-indefinite-leave-to-remain', '{citizenship}'),
    ('citizenship_spouse', 520, 'Citizenship', 'Citizenship if your spouse is British', 'Eligibility, fees and how to apply', '/apply-citizenship-spouse', '{citizenship}'),
    ('evisa', 600, 'eVisa', 'Your eVisa', 'The online record of your status', '/evisa', '{}'),
    ('evisa_update', 610, 'eVisa', 'Update your UKVI account', 'Add a new passport or address', '/evisa/update-ukvi-account', '{}'),
    ('evisa_share_code', 620, 'eVisa', 'Get a share code', 'Prove your status to an employer or landlord', '/evisa/view-evisa-get-share-code-prove-immigration-status', '{}'),
    ('life_in_the_uk', 700, 'Tests and charges', 'Life in the UK Test', 'Book the official test', '/life-in-the-uk-test', '{ilr,citizenship}'),
    ('english_language', 710, 'Tests and charges', 'Prove your English', 'Accepted tests, degrees and exemptions', '/english-language', '{}'),
    ('tb_test', 720, 'Tests and charges', 'Tuberculosis (TB) test', 'Check if you need one', '/tb-test-visa', '{}'),
    ('ukvcas', 730, 'Tests and charges', 'Biometrics appointments', 'Give your fingerprints and photo', '/ukvcas', '{}'),
    ('health_surcharge', 740, 'Tests and charges', 'Immigration health surcharge', 'What you pay to use the NHS', '/healthcare-immigration-application', '{}'),
    ('find_adviser', 800, 'Advice', 'Find an immigration adviser', 'The official register of advisers', '/find-an-immigration-adviser', '{}'),
    ('legal_aid', 810, 'Advice', 'Legal aid providers', 'Firms that take legal aid cases', '/government/publications/directory-of-legal-aid-providers', '{}')
) AS links (id, position, topic, title, summary, path, visa_types);

INSERT INTO resources (id, kind, position, topic, title, summary, visa_types, url, source_date, body) VALUES
('guide_settlement_2027', 'guide', 100, 'Work and study', 'Skilled Worker settlement from 2027',
 'Who still settles after 5 years, and the deadline', '{skilled_worker,student,graduate}',
 'https://www.gov.uk/government/publications/statement-of-changes-to-the-immigration-rules-hc-791-10-december-2026', '2026-12-15',
 $$From 27 January 2027, most Skilled Workers need 10 years to settle. Settlement is also called indefinite leave to remain, or ILR.

# Who still needs 5 years

People whose sponsor pays them at least £50,271.

People in a listed degree-level public service job, such as doctor, nurse or teacher.

Some care, health and education workers who applied for the route before the May 2025 White Paper.

# The one-off deadline

The salary path and the care, health and education path give you one chance. You must apply within 28 days of completing 5 years. If your visa on 27 January 2027 already runs past the 5 years, you have until it expires.

If you miss the deadline or are refused, the chance ends. Get advice early.

# Announced, but not yet law

The government has announced a wider scheme of 3, 5, 10 and 20 years. It is not in the Immigration Rules, so Stayward does not use it in your dates.$$),

('guide_sponsored_job', 'guide', 110, 'Work and study', 'Getting a sponsored job',
 'The licence, the salary and your English', '{skilled_worker,student,graduate}',
 'https://www.gov.uk/guidance/immigration-rules', '2026-08-02',
 $$For a Skilled Worker visa, an employer with a sponsor licence must give you a certificate of sponsorship. A licence does not mean that they sponsor every job, so ask before you apply.

# Salary

You usually need £41,700 a year or the going rate for your occupation code, whichever is higher. Lower bands apply to some people and jobs. Ask the employer which code they will use.

# English and savings

You need English at level B2, or B1 if you are extending a visa granted at B1. You need £1,270, held for 28 days, unless you have been in the UK for 12 months.$$),

('guide_after_study', 'guide', 120, 'Work and study', 'From study to settlement',
 'Why Student and Graduate time does not count', '{student,graduate}',
 'https://www.gov.uk/guidance/immigration-rules', '2026-08-02',
 $$Time on a Student or Graduate visa does not count towards settlement as a Skilled Worker. Your qualifying period starts when you switch.

# The Graduate visa

It lasts 18 months if you apply from 1 January 2027, and 2 years if you applied before. After a doctorate it lasts 3 years. You can have it only once.

Apply in the UK, after your university has reported that you completed your course.

# Switching to Skilled Worker

Students must usually complete their course first. Apply before your visa expires.$$),

('guide_family_route', 'guide', 200, 'Family', 'Settling as a partner or parent',
 'The 5-year and 10-year routes', '{spouse_partner,family}',
 'https://www.gov.uk/guidance/immigration-rules', '2026-08-02',
 $$Partners and parents settle after 60 months on the 5-year route, or 120 months on the 10-year route. Each visa lasts 30 months, or 33 if you applied from abroad, so you extend along the way.

# Income for partners

On the 5-year route you usually need £29,000 a year, or £18,600 if you first applied before 11 April 2024. Keep 6 months of payslips and bank statements.

# English

You need level A2 to extend and B1 to settle. From 26 March 2027 you need B2 to settle.

# Time abroad

The 5-year route has no fixed limit. The 10-year route allows 180 days in any 12 months.$$),

('guide_dependants', 'guide', 210, 'Family', 'Your partner and children',
 'When dependants can settle, and what it costs', '{skilled_worker}',
 'https://www.gov.uk/guidance/immigration-rules', '2026-08-02',
 $$A Skilled Worker's partner needs their own qualifying period of at least 5 years, and cannot settle before the worker does. Log their trips as well as yours.

Each dependant pays the full fee. From age 18 they also need the Life in the UK Test and proof of English.

Most students, and care workers who are new to the route since 11 March 2024, cannot bring dependants.$$),

('guide_absences', 'guide', 300, 'Travel', 'How time abroad is counted',
 'The 180-day rule and its exceptions', '{skilled_worker,family}',
 'https://www.gov.uk/guidance/immigration-rules/immigration-rules-appendix-continuous-residence', '2026-08-02',
 $$Most routes to settlement allow 180 days abroad in any 12 months. That means any 12 months in a row, not a calendar year. Holidays and business trips both count.

Only whole days count. The day you leave and the day you return are days in the UK.

# Trips that may not count

With evidence, the Home Office can leave out a trip for a humanitarian crisis, for compelling and compassionate reasons, or for approved research in a listed job. It can also leave out days when disaster, conflict or pandemic disrupted your travel.

These exceptions do not apply to citizenship.

# Rules that Stayward does not calculate

Long Residence, EU settled status and visas granted before 11 January 2018 have different absence rules.$$),

('guide_waiting', 'guide', 310, 'Travel', 'While you wait for a decision',
 'Your status, and why you must not travel', '{}',
 'https://www.gov.uk/guidance/immigration-rules', '2026-08-02',
 $$If you apply before your visa expires, your permission continues while you wait for the decision.

# Do not travel

If you leave the Common Travel Area, even for one night, your application to extend or settle is withdrawn. The area is the UK, Ireland, the Channel Islands and the Isle of Man.$$),

('guide_keeping_ilr', 'guide', 400, 'After settlement', 'Keeping your settled status',
 'How long you can stay abroad', '{ilr}',
 'https://www.gov.uk/guidance/immigration-rules', '2026-08-02',
 $$Indefinite leave to remain (ILR) has no expiry date, but it lapses if you spend more than 2 years in a row outside the UK.

Keep logging your trips. If you later apply for citizenship, you need up to 5 years of travel dates.$$),

('guide_citizenship', 'guide', 410, 'After settlement', 'Becoming a British citizen',
 'Waiting time, absences and tests', '{citizenship}',
 'https://www.gov.uk/government/publications/naturalisation-as-a-british-citizen-by-discretion-nationality-policy-guidance', '2025-11-11',
 $$You must be 18 or over, have lived in the UK for 5 years, and have held indefinite leave to remain (ILR) for 12 months. You can be abroad for 450 days in the 5 years, and 90 days in the last 12 months.

# If your spouse or civil partner is British

You need 3 years in the UK, and ILR on the day you apply. You can be abroad for 270 days in the 3 years, and 90 days in the last 12 months.

# What else you need

You must pass the Life in the UK Test, prove your English and be of good character. You become a citizen at a ceremony.$$);
