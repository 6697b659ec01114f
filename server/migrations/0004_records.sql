-- A constraint named `column__rule` is reported to API clients as the field error "must be <rule>".

CREATE DOMAIN calendar_date AS date
    CONSTRAINT date__between_1900_and_2199 CHECK (VALUE BETWEEN '1900-01-01' AND '2199-12-31');
CREATE DOMAIN person_id AS text
    CONSTRAINT person_id__self_or_a_dependant_id CHECK (VALUE ~ '^(self|[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})$');

CREATE TYPE application_status AS ENUM ('planning', 'preparing', 'submitted', 'decided');
CREATE TYPE submission_kind AS ENUM ('switch', 'extension', 'settlement', 'citizenship');
CREATE TYPE step_status AS ENUM ('locked', 'upcoming', 'current', 'done');
CREATE TYPE relationship AS ENUM ('partner', 'child', 'other');

CREATE TABLE record_versions (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    record_type text NOT NULL,
    id uuid NOT NULL,
    revision bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted boolean NOT NULL DEFAULT false,
    PRIMARY KEY (account_id, record_type, id)
);
CREATE INDEX ON record_versions (account_id, revision);
COMMENT ON TABLE record_versions IS 'Sync state of every record. A deleted record leaves only this row, as its tombstone.';

-- A trigger, so that rows removed by a cascade leave tombstones too. Its argument is the record type.
CREATE FUNCTION write_tombstone() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE record_versions AS versions
    SET deleted = true, revision = accounts.revision
    FROM accounts
    WHERE accounts.id = OLD.account_id
        AND (versions.account_id, versions.record_type, versions.id) = (OLD.account_id, TG_ARGV[0], OLD.id);
    RETURN NULL;
END
$$;

CREATE TABLE applications (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    template_id text NOT NULL CONSTRAINT template_id__an_existing_template REFERENCES route_templates,
    visa_start calendar_date NOT NULL,
    visa_expiry calendar_date CONSTRAINT visa_expiry__after_visa_start CHECK (visa_expiry > visa_start),
    goal goal NOT NULL,
    dependant_ids uuid[] NOT NULL CONSTRAINT dependant_ids__at_most_50_items CHECK (cardinality(dependant_ids) <= 50),
    status application_status NOT NULL,
    pathway_key text CONSTRAINT pathway_key__at_most_100_characters CHECK (char_length(pathway_key) <= 100),
    first_entry_date calendar_date CONSTRAINT first_entry_date__within_the_visa CHECK (
        first_entry_date >= visa_start AND first_entry_date <= visa_expiry
    ),
    residence_start_date calendar_date,
    has_british_spouse boolean NOT NULL,
    switch_date calendar_date,
    extension_count integer NOT NULL CONSTRAINT extension_count__at_least_0 CHECK (extension_count >= 0),
    submission_kind submission_kind,
    submitted_date calendar_date,
    PRIMARY KEY (account_id, id)
);
CREATE TRIGGER tombstone AFTER DELETE ON applications FOR EACH ROW EXECUTE FUNCTION write_tombstone('application');

CREATE TABLE visas (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    visa_type visa_type NOT NULL,
    start_date calendar_date NOT NULL,
    expiry_date calendar_date NOT NULL CONSTRAINT expiry_date__after_start_date CHECK (expiry_date > start_date),
    first_entry_date calendar_date CONSTRAINT first_entry_date__within_the_visa CHECK (
        first_entry_date BETWEEN start_date AND expiry_date
    ),
    applied_before_expiry boolean,
    PRIMARY KEY (account_id, id)
);
CREATE TRIGGER tombstone AFTER DELETE ON visas FOR EACH ROW EXECUTE FUNCTION write_tombstone('visa');

CREATE TABLE dependants (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    name text NOT NULL CONSTRAINT name__1_to_200_characters CHECK (char_length(name) BETWEEN 1 AND 200),
    relationship relationship NOT NULL,
    dob calendar_date NOT NULL,
    encrypted_passport_number bytea NOT NULL,
    passport_expiry calendar_date NOT NULL,
    visa_type visa_type NOT NULL,
    visa_start calendar_date,
    visa_expiry calendar_date CONSTRAINT visa_expiry__after_visa_start CHECK (visa_expiry > visa_start),
    first_entry_date calendar_date CONSTRAINT first_entry_date__within_the_visa CHECK (
        first_entry_date >= visa_start AND first_entry_date <= visa_expiry
    ),
    PRIMARY KEY (account_id, id)
);
CREATE TRIGGER tombstone AFTER DELETE ON dependants FOR EACH ROW EXECUTE FUNCTION write_tombstone('dependant');

CREATE TABLE route_steps (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    application_id uuid NOT NULL,
    title text NOT NULL CONSTRAINT title__1_to_200_characters CHECK (char_length(title) BETWEEN 1 AND 200),
    due_date calendar_date NOT NULL,
    status step_status NOT NULL,
    PRIMARY KEY (account_id, id),
    CONSTRAINT application_id__an_existing_application FOREIGN KEY (account_id, application_id)
        REFERENCES applications ON DELETE CASCADE
);
CREATE TRIGGER tombstone AFTER DELETE ON route_steps FOR EACH ROW EXECUTE FUNCTION write_tombstone('route_step');

CREATE TABLE requirements (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    step_id uuid NOT NULL,
    category requirement_category NOT NULL,
    title text NOT NULL CONSTRAINT title__1_to_200_characters CHECK (char_length(title) BETWEEN 1 AND 200),
    done boolean NOT NULL,
    notes text NOT NULL CONSTRAINT notes__at_most_5000_characters CHECK (char_length(notes) <= 5000),
    key text CONSTRAINT key__at_most_100_characters CHECK (char_length(key) <= 100),
    person_id person_id NOT NULL,
    PRIMARY KEY (account_id, id),
    CONSTRAINT step_id__an_existing_route_step FOREIGN KEY (account_id, step_id)
        REFERENCES route_steps ON DELETE CASCADE
);
CREATE INDEX ON requirements (account_id, step_id);
CREATE TRIGGER tombstone AFTER DELETE ON requirements FOR EACH ROW EXECUTE FUNCTION write_tombstone('requirement');
COMMENT ON COLUMN requirements.person_id IS 'Not a foreign key: removing a dependant must not remove their evidence.';

CREATE TABLE absences (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    person_id person_id NOT NULL,
    dependant_id uuid GENERATED ALWAYS AS (NULLIF(person_id, 'self')::uuid) STORED,
    exit_date calendar_date NOT NULL,
    return_date calendar_date CONSTRAINT return_date__on_or_after_exit_date CHECK (return_date >= exit_date),
    country text NOT NULL CONSTRAINT country__at_most_200_characters CHECK (char_length(country) <= 200),
    reason text NOT NULL CONSTRAINT reason__at_most_500_characters CHECK (char_length(reason) <= 500),
    permitted_reason text CONSTRAINT permitted_reason__at_most_100_characters CHECK (char_length(permitted_reason) <= 100),
    PRIMARY KEY (account_id, id),
    CONSTRAINT person_id__an_existing_dependant FOREIGN KEY (account_id, dependant_id)
        REFERENCES dependants ON DELETE CASCADE
);
CREATE INDEX ON absences (account_id, person_id, exit_date);
CREATE TRIGGER tombstone AFTER DELETE ON absences FOR EACH ROW EXECUTE FUNCTION write_tombstone('absence');
