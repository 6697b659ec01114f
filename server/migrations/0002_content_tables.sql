CREATE TYPE visa_type AS ENUM (
    'skilled_worker', 'spouse_partner', 'student', 'graduate', 'family', 'ilr', 'citizenship',
    'other_work', 'dependant', 'other'
);
CREATE TYPE goal AS ENUM ('settlement', 'permanent_residence', 'citizenship');
CREATE TYPE requirement_category AS ENUM ('document', 'biometrics', 'fee', 'language_test', 'financial', 'other');
CREATE TYPE stage AS ENUM ('settlement', 'citizenship');
CREATE TYPE period_start_basis AS ENUM ('visa_start', 'first_entry');
CREATE TYPE step_kind AS ENUM ('preparation', 'path_confirmation', 'switch', 'extension', 'settlement', 'citizenship');
CREATE TYPE step_anchor AS ENUM ('visa_start', 'visa_expiry', 'switch_date', 'settlement_date', 'citizenship_date');
CREATE TYPE fee_unit AS ENUM ('application', 'year');

CREATE DOMAIN content_key AS text CHECK (VALUE ~ '^[a-z0-9_]{1,100}$');
CREATE DOMAIN content_title AS text CHECK (char_length(VALUE) BETWEEN 1 AND 120);
CREATE DOMAIN https_url AS text CHECK (VALUE ~ '^https://\S+$');

CREATE TABLE absence_rules (
    id content_key PRIMARY KEY,
    window_days integer CHECK (window_days > 0),
    max_days_in_window integer CHECK (max_days_in_window > 0),
    total_years integer CHECK (total_years > 0),
    max_total_days integer CHECK (max_total_days > 0),
    final_year_max integer CHECK (final_year_max > 0),
    max_continuous_months integer CHECK (max_continuous_months > 0),
    warn_at_percent integer NOT NULL DEFAULT 80 CHECK (warn_at_percent BETWEEN 1 AND 100),
    source_url https_url NOT NULL,
    source_date date NOT NULL,
    CONSTRAINT window_has_limit CHECK ((window_days IS NULL) = (max_days_in_window IS NULL)),
    CONSTRAINT total_has_limit CHECK ((total_years IS NULL) = (max_total_days IS NULL))
);
COMMENT ON TABLE absence_rules IS 'Limits on days outside the country. A null limit does not apply.';
COMMENT ON COLUMN absence_rules.window_days IS 'Length of the rolling window. 365 means 12 calendar months, leap days included.';
COMMENT ON COLUMN absence_rules.max_days_in_window IS 'Most absent days allowed in any rolling window.';
COMMENT ON COLUMN absence_rules.total_years IS 'Years before the application that max_total_days covers.';
COMMENT ON COLUMN absence_rules.max_total_days IS 'Most absent days allowed in total_years.';
COMMENT ON COLUMN absence_rules.final_year_max IS 'Most absent days allowed in the 12 months before the application.';
COMMENT ON COLUMN absence_rules.max_continuous_months IS 'The status lapses after one absence longer than this.';
COMMENT ON COLUMN absence_rules.warn_at_percent IS 'The app warns from this share of any limit.';

CREATE TABLE pathways (
    key content_key PRIMARY KEY,
    stage stage NOT NULL,
    position integer NOT NULL,
    title content_title NOT NULL,
    description text NOT NULL,
    qualifying_months integer NOT NULL CHECK (qualifying_months BETWEEN 1 AND 480),
    counted_visa_types visa_type[] NOT NULL DEFAULT '{}',
    period_start_basis period_start_basis NOT NULL DEFAULT 'visa_start',
    absence_rule_id content_key REFERENCES absence_rules,
    early_application_days integer NOT NULL DEFAULT 0 CHECK (early_application_days >= 0),
    effective_start_date date,
    effective_end_date date CHECK (effective_end_date >= effective_start_date),
    deadline_days integer CHECK (deadline_days >= 0),
    wait_months integer NOT NULL DEFAULT 0 CHECK (wait_months >= 0),
    requires_british_spouse boolean NOT NULL DEFAULT false,
    source_url https_url NOT NULL,
    source_date date NOT NULL,
    CONSTRAINT settlement_counts_a_visa_type CHECK (stage <> 'settlement' OR cardinality(counted_visa_types) > 0)
);
COMMENT ON TABLE pathways IS 'Ways to qualify. The user picks the settlement pathway whose description fits.';
COMMENT ON COLUMN pathways.key IS 'Stored in users'' applications. A user whose key is removed is asked to choose again.';
COMMENT ON COLUMN pathways.position IS 'Order in the list of choices.';
COMMENT ON COLUMN pathways.description IS 'Every condition of the pathway, in the user''s words.';
COMMENT ON COLUMN pathways.qualifying_months IS 'Length of the qualifying period.';
COMMENT ON COLUMN pathways.counted_visa_types IS 'Settlement: visa types whose time counts.';
COMMENT ON COLUMN pathways.period_start_basis IS 'Settlement: whether time counts from the grant or from arrival.';
COMMENT ON COLUMN pathways.absence_rule_id IS 'Null uses the template''s rule.';
COMMENT ON COLUMN pathways.early_application_days IS 'Days before the eligibility date on which applications open.';
COMMENT ON COLUMN pathways.effective_start_date IS 'First day in force. A visa held on this day moves a one-off deadline to its expiry.';
COMMENT ON COLUMN pathways.effective_end_date IS 'Last day to apply. A closing pathway is shown to everyone who can meet it, and is not a choice.';
COMMENT ON COLUMN pathways.deadline_days IS 'One-off chance: days after the eligibility date in which to apply.';
COMMENT ON COLUMN pathways.wait_months IS 'Citizenship: months for which settlement must be held first.';
COMMENT ON COLUMN pathways.requires_british_spouse IS 'Citizenship: used for the spouse or civil partner of a citizen.';

CREATE TABLE fees (
    key content_key PRIMARY KEY,
    title content_title NOT NULL,
    amount_pence integer NOT NULL CHECK (amount_pence >= 0),
    unit fee_unit NOT NULL DEFAULT 'application',
    source_url https_url NOT NULL,
    source_date date NOT NULL
);
COMMENT ON TABLE fees IS 'Official charges.';
COMMENT ON COLUMN fees.amount_pence IS 'Amount for one person, in pence.';
COMMENT ON COLUMN fees.unit IS 'Whether the amount is paid once or for each year of the visa.';

CREATE TABLE requirement_templates (
    key content_key PRIMARY KEY,
    category requirement_category NOT NULL,
    title content_title NOT NULL,
    help text NOT NULL CHECK (help <> ''),
    fee_key content_key REFERENCES fees
);
COMMENT ON TABLE requirement_templates IS 'Checklist items, shared between steps.';
COMMENT ON COLUMN requirement_templates.key IS 'Part of the id of users'' requirements. A renamed key is a new, unticked item.';
COMMENT ON COLUMN requirement_templates.title IS 'Copied when a user''s requirement is created. Put figures that change in help.';
COMMENT ON COLUMN requirement_templates.help IS 'Advice shown under the title. Edits reach every user.';
COMMENT ON COLUMN requirement_templates.fee_key IS 'Fee whose current amount is shown with the item.';

CREATE TABLE step_templates (
    key content_key PRIMARY KEY,
    kind step_kind NOT NULL DEFAULT 'preparation',
    title content_title NOT NULL,
    anchor step_anchor NOT NULL DEFAULT 'visa_start',
    offset_months integer NOT NULL DEFAULT 0 CHECK (offset_months BETWEEN -480 AND 480),
    source_url https_url NOT NULL,
    source_date date NOT NULL,
    CONSTRAINT renewal_is_due_by_expiry CHECK (
        kind NOT IN ('extension', 'path_confirmation') OR (anchor = 'visa_expiry' AND offset_months <= 0)
    )
);
COMMENT ON TABLE step_templates IS 'Roadmap steps, shared between templates.';
COMMENT ON COLUMN step_templates.key IS 'Part of the id of users'' steps. A renamed key is a new step.';
COMMENT ON COLUMN step_templates.kind IS 'extension and path_confirmation steps appear only where the visa ends too early.';
COMMENT ON COLUMN step_templates.anchor IS 'Date that offset_months counts from. A route without that date omits the step.';
COMMENT ON COLUMN step_templates.offset_months IS 'Months from the anchor to the due date. Negative is before the anchor.';

CREATE TABLE step_template_requirements (
    step_key content_key REFERENCES step_templates ON DELETE CASCADE,
    requirement_key content_key REFERENCES requirement_templates,
    position integer NOT NULL,
    PRIMARY KEY (step_key, requirement_key)
);
COMMENT ON TABLE step_template_requirements IS 'The checklist of each step.';
COMMENT ON COLUMN step_template_requirements.position IS 'Order within the item''s category.';

CREATE TABLE route_templates (
    id content_key PRIMARY KEY,
    country country NOT NULL,
    visa_type visa_type NOT NULL,
    goal goal NOT NULL,
    absence_rule_id content_key NOT NULL REFERENCES absence_rules,
    next_visa_months integer CHECK (next_visa_months >= 6),
    UNIQUE (country, visa_type, goal),
    CONSTRAINT temporary_visa_has_length CHECK ((visa_type IN ('ilr', 'citizenship')) = (next_visa_months IS NULL))
);
COMMENT ON TABLE route_templates IS 'One route for each pair of current visa and goal.';
COMMENT ON COLUMN route_templates.absence_rule_id IS 'Rule for pathways that name none.';
COMMENT ON COLUMN route_templates.next_visa_months IS 'Assumed length of a visa granted by a future switch or extension.';

CREATE TABLE route_template_steps (
    template_id content_key REFERENCES route_templates ON DELETE CASCADE,
    step_key content_key REFERENCES step_templates,
    position integer NOT NULL,
    PRIMARY KEY (template_id, step_key)
);
COMMENT ON TABLE route_template_steps IS 'The steps of each route.';
COMMENT ON COLUMN route_template_steps.position IS 'Order on the roadmap. extension and path_confirmation steps are placed by date.';

CREATE TABLE route_template_pathways (
    template_id content_key REFERENCES route_templates ON DELETE CASCADE,
    pathway_key content_key REFERENCES pathways,
    PRIMARY KEY (template_id, pathway_key)
);
COMMENT ON TABLE route_template_pathways IS 'The pathways of each route. A route with none has reached its goal.';
