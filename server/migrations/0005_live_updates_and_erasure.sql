CREATE TABLE account_revisions (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    revision bigint NOT NULL,
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (account_id, revision)
);
CREATE INDEX ON account_revisions (created_at);
COMMENT ON TABLE account_revisions IS 'A database restored from a backup reuses revision numbers, but never their ids.';

INSERT INTO account_revisions (account_id, revision) SELECT id, revision FROM accounts WHERE revision > 0;

CREATE FUNCTION log_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO account_revisions (account_id, revision) VALUES (NEW.id, NEW.revision);
    RETURN NULL;
END
$$;
CREATE TRIGGER log_revision AFTER UPDATE OF revision ON accounts
    FOR EACH ROW WHEN (NEW.revision > OLD.revision) EXECUTE FUNCTION log_revision();

-- Triggers, so that tasks, subcommands and an operator's SQL reach the phones too. src/live/relay.rs reads the payloads.
CREATE FUNCTION notify_account_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('live', json_build_object(
        'account_id', NEW.id,
        'event', json_build_object('type', 'changed', 'revision', NEW.revision)
    )::text);
    RETURN NULL;
END
$$;
CREATE TRIGGER notify_changed AFTER UPDATE OF revision, premium_tier, premium_until ON accounts
    FOR EACH ROW EXECUTE FUNCTION notify_account_changed();

CREATE FUNCTION notify_session_ended() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('live', json_build_object('account_id', OLD.account_id)::text);
    RETURN NULL;
END
$$;
CREATE TRIGGER notify_ended AFTER DELETE OR UPDATE OF account_id ON sessions
    FOR EACH ROW WHEN (OLD.account_id IS NOT NULL) EXECUTE FUNCTION notify_session_ended();

CREATE TABLE erasure_tasks (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    account_id uuid NOT NULL,
    due_at timestamptz NOT NULL
);
CREATE INDEX ON erasure_tasks (due_at);
COMMENT ON TABLE erasure_tasks IS 'Deleted accounts whose files are still to be removed from storage.';
