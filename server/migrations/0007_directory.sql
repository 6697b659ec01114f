CREATE EXTENSION IF NOT EXISTS unaccent SCHEMA public;

CREATE DOMAIN listing_name AS text CHECK (char_length(btrim(VALUE)) > 0 AND char_length(VALUE) <= 200);
CREATE DOMAIN city_name AS text CONSTRAINT city__at_most_200_characters CHECK (char_length(VALUE) <= 200);
CREATE DOMAIN web_url AS text
    CONSTRAINT url__an_http_address CHECK (VALUE ~ '^https?://\S+$' AND char_length(VALUE) <= 2000);
CREATE DOMAIN annual_pounds AS integer CONSTRAINT salary__between_1_and_9999999 CHECK (VALUE BETWEEN 1 AND 9999999);
CREATE DOMAIN occupation_code AS text CHECK (VALUE ~ '^[0-9]{4}$');

CREATE FUNCTION normalize_words(phrase text) RETURNS text IMMUTABLE PARALLEL SAFE LANGUAGE plpgsql AS $$
BEGIN
    IF octet_length(phrase) > char_length(phrase) THEN
        phrase := public.unaccent('public.unaccent', phrase);
    END IF;
    phrase := replace(replace(replace(lower(phrase), '&', ' and '), 'c++', 'cplusplus'), 'c#', 'csharp');
    RETURN btrim(regexp_replace(replace(phrase, '''', ''), '[^[:alnum:]]{2,}|[^[:alnum:] ]', ' ', 'g'));
END
$$;
COMMENT ON FUNCTION normalize_words IS 'Lower-case words without accents or punctuation, separated by one space.';

CREATE FUNCTION normalize_company_name(name text) RETURNS text IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(normalize_words(name), '^the |(?: (?:ltd|limited|plc|llp|llc|inc|cic))+$', '', 'g');

CREATE FUNCTION to_company_key(name text) RETURNS text IMMUTABLE PARALLEL SAFE
RETURN NULLIF(replace(normalize_company_name(name), ' ', ''), '');
COMMENT ON FUNCTION to_company_key IS 'Equal for names that differ only in case, spacing, punctuation or legal suffix.';

CREATE FUNCTION split_trading_name(name text) RETURNS text[] IMMUTABLE PARALLEL SAFE
RETURN regexp_split_to_array(
    replace(replace(lower(name), 'ltd ta ', 'ltd t/a '), 'limited ta ', 'limited t/a '),
    '\Wt ?[/\\] ?a(?:s\M)?|\Wtrading as\M'
);
COMMENT ON FUNCTION split_trading_name IS 'The legal name, followed by any trading names.';

-- The cast truncates each word, because a tsvector refuses a word over 2,046 bytes.
CREATE FUNCTION to_search_terms(phrase text) RETURNS tsvector IMMUTABLE PARALLEL SAFE
RETURN array_to_tsvector(string_to_array(normalize_words(phrase), ' ')::varchar(200)[]);

CREATE FUNCTION to_prefix_query(phrase text) RETURNS tsquery IMMUTABLE PARALLEL SAFE
RETURN (replace(NULLIF(normalize_words(phrase), ''), ' ', ':* & ') || ':*')::tsquery;
COMMENT ON FUNCTION to_prefix_query IS 'Matches to_search_terms where each word starts a term. Null if phrase has no words.';

-- The built-in `english` configuration drops stop words, and "IT" is one.
CREATE TEXT SEARCH DICTIONARY job_title_stem (TEMPLATE = snowball, LANGUAGE = english);
CREATE TEXT SEARCH CONFIGURATION job_title (COPY = english);
ALTER TEXT SEARCH CONFIGURATION job_title ALTER MAPPING REPLACE english_stem WITH job_title_stem;

CREATE TABLE dataset_versions (
    dataset text PRIMARY KEY,
    published_date date,
    imported_date date NOT NULL DEFAULT current_date
);
COMMENT ON TABLE dataset_versions IS 'The latest import of each kind of file.';

CREATE TABLE sponsors (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    import_key text COLLATE "C" NOT NULL UNIQUE,
    name text NOT NULL,
    town text NOT NULL,
    licences jsonb NOT NULL,
    legal_key text COLLATE "C",
    trading_key text COLLATE "C",
    words text[] COLLATE "C" NOT NULL,
    terms tsvector NOT NULL
);
CREATE INDEX ON sponsors (legal_key);
CREATE INDEX ON sponsors (trading_key) WHERE trading_key IS NOT NULL;
CREATE INDEX sponsors_terms_index ON sponsors USING gin (terms);
COMMENT ON TABLE sponsors IS 'The Home Office register: one row for each organisation and town. Each import replaces it.';

CREATE FUNCTION index_sponsor_name() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    names text[] := split_trading_name(NEW.name);
    legal_name text := normalize_company_name(names[1]);
    trading_name text;
BEGIN
    IF cardinality(names) > 1 THEN
        trading_name := normalize_company_name(array_to_string(names[2:], ' '));
    END IF;
    NEW.legal_key := NULLIF(replace(legal_name, ' ', ''), '');
    NEW.trading_key := NULLIF(replace(trading_name, ' ', ''), '');
    NEW.words := array_remove(string_to_array(concat_ws(' ', legal_name, trading_name), ' '), '');
    -- The keys are terms too, so that a query matches however it is spaced.
    NEW.terms := array_to_tsvector(array_remove(NEW.words || NEW.legal_key || NEW.trading_key, NULL));
    RETURN NEW;
END
$$;
CREATE TRIGGER index_name BEFORE INSERT OR UPDATE OF name ON sponsors FOR EACH ROW EXECUTE FUNCTION index_sponsor_name();

CREATE MATERIALIZED VIEW sponsor_words AS
SELECT word, reverse(word) AS reversed_word, char_length(word) AS length
FROM (SELECT DISTINCT unnest(words) AS word FROM sponsors) AS distinct_words;
CREATE INDEX ON sponsor_words (length, word);
CREATE INDEX ON sponsor_words (length, reversed_word);
COMMENT ON MATERIALIZED VIEW sponsor_words IS 'The vocabulary that typing errors are corrected against.';

CREATE FUNCTION find_sponsors(company_key text) RETURNS SETOF sponsors STABLE
BEGIN ATOMIC
    SELECT * FROM sponsors WHERE legal_key = company_key
    UNION
    SELECT * FROM sponsors
    WHERE trading_key = company_key
        AND (SELECT count(DISTINCT legal_key) FROM sponsors WHERE trading_key = company_key) = 1;
END;
COMMENT ON FUNCTION find_sponsors IS 'Exact matches. A trading name that several companies share, as in a franchise, identifies none.';

CREATE TABLE occupations (
    code occupation_code PRIMARY KEY,
    title listing_name NOT NULL,
    skill_level text NOT NULL DEFAULT '',
    going_rate annual_pounds,
    new_entrant_rate annual_pounds
);
COMMENT ON TABLE occupations IS 'Home Office going rates by SOC 2020 code. Each import replaces them.';
COMMENT ON COLUMN occupations.skill_level IS 'As published: Higher Skilled, Medium Skilled or Ineligible, with any condition.';
COMMENT ON COLUMN occupations.going_rate IS 'Null for ineligible jobs and jobs on national pay scales.';

CREATE TABLE jobs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    title listing_name NOT NULL,
    employer listing_name NOT NULL,
    city city_name NOT NULL DEFAULT '',
    salary_min annual_pounds,
    salary_max annual_pounds CHECK (salary_max >= salary_min),
    salary_text text NOT NULL DEFAULT '',
    occupation_code occupation_code,
    posted_at calendar_date NOT NULL DEFAULT current_date,
    closes_at calendar_date,
    apply_url web_url,
    description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 50000),
    sponsor_licensed boolean NOT NULL DEFAULT false,
    closed boolean NOT NULL DEFAULT false,
    source text,
    import_key text,
    withdrawn boolean NOT NULL DEFAULT false,
    employer_key text,
    city_key text COLLATE "C" GENERATED ALWAYS AS (normalize_words(city) || ' ') STORED,
    heading_terms tsvector GENERATED ALWAYS AS (
        strip(to_tsvector('job_title', normalize_words(title || ' ' || employer || ' ' || city)))
    ) STORED,
    all_terms tsvector GENERATED ALWAYS AS (
        to_search_terms(title || ' ' || employer || ' ' || city || ' ' || description)
    ) STORED,
    UNIQUE (source, import_key)
);
CREATE INDEX ON jobs (posted_at DESC, id);
CREATE INDEX ON jobs (posted_at DESC, id) WHERE sponsor_licensed;
CREATE INDEX ON jobs (city_key);
CREATE INDEX ON jobs (greatest(salary_min, salary_max));
CREATE INDEX jobs_heading_terms_index ON jobs USING gin (heading_terms);
CREATE INDEX jobs_all_terms_index ON jobs USING gin (all_terms);
COMMENT ON TABLE jobs IS 'The job board.';
COMMENT ON COLUMN jobs.salary_min IS 'Pounds a year. Null is shown as unknown.';
COMMENT ON COLUMN jobs.salary_text IS 'The pay in the advert''s own words.';
COMMENT ON COLUMN jobs.occupation_code IS 'Not a foreign key: importing occupations must not change jobs.';
COMMENT ON COLUMN jobs.closes_at IS 'Last day on which the job is listed.';
COMMENT ON COLUMN jobs.sponsor_licensed IS 'Set from the register whenever employer or the register changes.';
COMMENT ON COLUMN jobs.closed IS 'Set by the editor. An import never resets it.';
COMMENT ON COLUMN jobs.source IS 'The --source of the import. Null for a row added in psql, which imports leave alone.';
COMMENT ON COLUMN jobs.withdrawn IS 'Set by an import while the source''s file lacks the row.';

CREATE FUNCTION match_job_sponsor() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.employer_key := to_company_key((split_trading_name(NEW.employer))[1]);
    NEW.sponsor_licensed := EXISTS (SELECT FROM find_sponsors(NEW.employer_key));
    RETURN NEW;
END
$$;
CREATE TRIGGER match_sponsor BEFORE INSERT OR UPDATE OF employer ON jobs FOR EACH ROW EXECUTE FUNCTION match_job_sponsor();

CREATE FUNCTION is_job_closed(job jobs) RETURNS boolean STABLE PARALLEL SAFE
RETURN job.closed OR job.withdrawn OR (job.closes_at < current_date) IS TRUE;

CREATE FUNCTION describe_occupation(occupation_code text) RETURNS jsonb STABLE STRICT PARALLEL SAFE
RETURN (
    SELECT jsonb_build_object(
        'code', code, 'title', title, 'skillLevel', skill_level,
        'goingRate', going_rate, 'newEntrantRate', new_entrant_rate,
        'publishedDate', (SELECT published_date FROM dataset_versions WHERE dataset = 'occupations')
    )
    FROM occupations WHERE code = occupation_code
);

CREATE TABLE solicitors (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    firm_name listing_name NOT NULL,
    city city_name NOT NULL,
    postcode text NOT NULL DEFAULT '' CHECK (char_length(postcode) <= 20),
    specialties text[] NOT NULL DEFAULT '{}' CHECK (
        char_length(array_to_string(specialties, ',')) <= 1000 AND array_position(specialties, NULL) IS NULL
    ),
    phone text CHECK (phone ~ '^\+?[0-9 ()-]{7,30}$'),
    email text CHECK (email ~ '^[^@\s]+@[^@\s]+$' AND char_length(email) <= 254),
    approved boolean NOT NULL DEFAULT false,
    source text,
    import_key text,
    withdrawn boolean NOT NULL DEFAULT false,
    UNIQUE (source, import_key)
);
COMMENT ON TABLE solicitors IS 'One row for each office.';
COMMENT ON COLUMN solicitors.approved IS 'Set by the editor. The app lists only approved rows.';
COMMENT ON COLUMN solicitors.source IS 'The --source of the import. Null for a row added in psql, which imports leave alone.';
COMMENT ON COLUMN solicitors.withdrawn IS 'Set by an import while the source''s file lacks the row.';

CREATE TYPE resource_kind AS ENUM ('official', 'guide');

CREATE TABLE resources (
    id content_key PRIMARY KEY,
    kind resource_kind NOT NULL,
    country country NOT NULL DEFAULT 'UK',
    position integer NOT NULL,
    topic content_title NOT NULL,
    title content_title NOT NULL,
    summary text NOT NULL CHECK (char_length(summary) <= 500),
    url https_url NOT NULL CHECK (char_length(url) <= 2000),
    visa_types visa_type[] NOT NULL DEFAULT '{}',
    body text CHECK (char_length(body) <= 20000),
    source_date date,
    CONSTRAINT body_has_source_date CHECK (body IS NULL OR source_date IS NOT NULL)
);
COMMENT ON TABLE resources IS 'Official links and guides.';
COMMENT ON COLUMN resources.visa_types IS 'Listed first for users who hold one of these visas or have it as their goal.';
COMMENT ON COLUMN resources.body IS 'Read in the app, with url as its source. Blank lines separate paragraphs, and "# " starts a heading.';

CREATE TABLE salary_thresholds (
    key content_key PRIMARY KEY CHECK (key IN ('general', 'settlement')),
    title content_title NOT NULL,
    amount annual_pounds NOT NULL,
    description text NOT NULL,
    source_url https_url NOT NULL,
    source_date date NOT NULL
);
COMMENT ON TABLE salary_thresholds IS 'The figures that every job''s salary is checked against.';
COMMENT ON COLUMN salary_thresholds.amount IS 'Pounds a year.';

CREATE TYPE saved_item_kind AS ENUM ('solicitor', 'resource', 'job');
CREATE TYPE job_application_state AS ENUM ('saved', 'applied', 'interview', 'offer', 'rejected');

CREATE TABLE saved_items (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    kind saved_item_kind NOT NULL,
    item_id text NOT NULL CONSTRAINT item_id__1_to_100_characters CHECK (char_length(item_id) BETWEEN 1 AND 100),
    title text NOT NULL CONSTRAINT title__at_most_200_characters CHECK (char_length(title) <= 200),
    summary text NOT NULL CONSTRAINT summary__at_most_500_characters CHECK (char_length(summary) <= 500),
    url web_url,
    phone text CONSTRAINT phone__at_most_40_characters CHECK (char_length(phone) <= 40),
    email text CONSTRAINT email__at_most_254_characters CHECK (char_length(email) <= 254),
    tags text[] NOT NULL CONSTRAINT tags__at_most_1000_characters CHECK (char_length(array_to_string(tags, ',')) <= 1000),
    body text CONSTRAINT body__at_most_50000_characters CHECK (char_length(body) <= 50000),
    source_date calendar_date,
    PRIMARY KEY (account_id, id)
);
CREATE TRIGGER tombstone AFTER DELETE ON saved_items FOR EACH ROW EXECUTE FUNCTION write_tombstone('saved_item');
COMMENT ON TABLE saved_items IS 'Each row holds a copy of the item, which outlasts the original.';

CREATE TABLE job_applications (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    job_id uuid,
    state job_application_state NOT NULL,
    title text NOT NULL CONSTRAINT title__at_most_200_characters CHECK (char_length(title) <= 200),
    employer text NOT NULL CONSTRAINT employer__at_most_200_characters CHECK (char_length(employer) <= 200),
    city city_name NOT NULL,
    salary_min annual_pounds,
    apply_url web_url,
    description text NOT NULL CONSTRAINT description__at_most_50000_characters CHECK (char_length(description) <= 50000),
    notes text NOT NULL CONSTRAINT notes__at_most_5000_characters CHECK (char_length(notes) <= 5000),
    PRIMARY KEY (account_id, id)
);
CREATE TRIGGER tombstone AFTER DELETE ON job_applications FOR EACH ROW EXECUTE FUNCTION write_tombstone('job_application');
COMMENT ON COLUMN job_applications.job_id IS 'Null for a job found elsewhere. Not a foreign key: the application outlasts the advert.';
