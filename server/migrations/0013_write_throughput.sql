ALTER TABLE accounts ADD record_allowance bigint NOT NULL DEFAULT 0;
COMMENT ON COLUMN accounts.record_allowance IS 'How many records can be written before they are counted against the limit again. 0 is always safe.';

-- src/records/writer.rs sets this parameter.
CREATE OR REPLACE TRIGGER notify_changed AFTER UPDATE OF revision, premium_tier, premium_until ON accounts
    FOR EACH ROW WHEN (current_setting('stayward.notifies_after_commit', true) IS DISTINCT FROM 'on')
    EXECUTE FUNCTION notify_account_changed();
