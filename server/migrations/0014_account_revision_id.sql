ALTER TABLE accounts ADD revision_id uuid;
COMMENT ON COLUMN accounts.revision_id IS 'A copy of the id of the current revision, which every request reads. Null before the first write.';

UPDATE accounts SET revision_id = revisions.id
FROM account_revisions AS revisions
WHERE (revisions.account_id, revisions.revision) = (accounts.id, accounts.revision);

CREATE OR REPLACE FUNCTION log_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO account_revisions (account_id, revision) VALUES (NEW.id, NEW.revision)
    RETURNING id INTO NEW.revision_id;
    RETURN NEW;
END
$$;
CREATE OR REPLACE TRIGGER log_revision BEFORE UPDATE OF revision ON accounts
    FOR EACH ROW WHEN (NEW.revision > OLD.revision) EXECUTE FUNCTION log_revision();
