CREATE TYPE reminder_kind AS ENUM ('expiry', 'eligibility', 'deadline', 'step_due', 'absence', 'dependant_expiry');

CREATE TABLE reminder_settings (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    disabled_kinds reminder_kind[] NOT NULL CONSTRAINT disabled_kinds__at_most_20_items CHECK (cardinality(disabled_kinds) <= 20),
    lead_days integer[] NOT NULL
        CONSTRAINT lead_days__1_to_10_items CHECK (cardinality(lead_days) BETWEEN 1 AND 10)
        CONSTRAINT lead_days__between_1_and_365 CHECK (1 <= ALL (lead_days) AND 365 >= ALL (lead_days)),
    email_enabled boolean NOT NULL,
    PRIMARY KEY (account_id, id)
);
CREATE TRIGGER tombstone AFTER DELETE ON reminder_settings FOR EACH ROW EXECUTE FUNCTION write_tombstone('reminder_settings');

CREATE TABLE reminders (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    kind reminder_kind NOT NULL,
    fire_at timestamptz NOT NULL CONSTRAINT fire_at__between_1900_and_2199 CHECK (
        fire_at >= '1900-01-01T00:00Z' AND fire_at < '2200-01-01T00:00Z'
    ),
    fire_date calendar_date NOT NULL,
    topic text NOT NULL CONSTRAINT topic__at_most_200_characters CHECK (char_length(topic) <= 200),
    title text NOT NULL CONSTRAINT title__at_most_500_characters CHECK (char_length(title) <= 500),
    body text NOT NULL CONSTRAINT body__at_most_2000_characters CHECK (char_length(body) <= 2000),
    event_date calendar_date,
    person_id person_id,
    target_id text CONSTRAINT target_id__at_most_100_characters CHECK (char_length(target_id) <= 100),
    read boolean NOT NULL,
    sent boolean NOT NULL,
    PRIMARY KEY (account_id, id)
);
CREATE INDEX ON reminders (fire_at) WHERE NOT sent;
CREATE TRIGGER tombstone AFTER DELETE ON reminders FOR EACH ROW EXECUTE FUNCTION write_tombstone('reminder');

CREATE TABLE reminder_deliveries (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    reminder_id uuid NOT NULL,
    sent_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (account_id, reminder_id)
);
COMMENT ON TABLE reminder_deliveries IS 'Outlives its reminder, so that one which is deleted and written again is not sent twice.';

CREATE TABLE reminder_mail_tasks (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    reminder_ids uuid[] NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    due_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON reminder_mail_tasks (due_at);
CREATE INDEX ON reminder_mail_tasks (account_id);
