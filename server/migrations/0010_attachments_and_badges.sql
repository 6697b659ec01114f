CREATE TABLE uploads (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    storage_key uuid NOT NULL,
    digest bytea,
    mime_type text,
    size_bytes bigint,
    unreferenced_since timestamptz DEFAULT now(),
    PRIMARY KEY (account_id, storage_key),
    UNIQUE (account_id, digest),
    CHECK (num_nulls(digest, mime_type, size_bytes) IN (0, 3))
);
CREATE INDEX ON uploads (unreferenced_since) WHERE unreferenced_since IS NOT NULL;
COMMENT ON TABLE uploads IS 'A stored file. The row precedes its objects, so that an interrupted upload is collected too.';
COMMENT ON COLUMN uploads.digest IS 'SHA-256 of the account id and the content. Null until the upload is complete.';
COMMENT ON COLUMN uploads.unreferenced_since IS 'Null while an attachment refers to the upload.';

CREATE TABLE attachments (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    requirement_id uuid NOT NULL,
    file_name text NOT NULL CONSTRAINT file_name__1_to_255_characters CHECK (char_length(file_name) BETWEEN 1 AND 255),
    storage_key uuid NOT NULL,
    mime_type text NOT NULL,
    size_bytes bigint NOT NULL,
    uploaded_at timestamptz NOT NULL CONSTRAINT uploaded_at__between_1970_and_2199 CHECK (
        uploaded_at BETWEEN '1970-01-01Z' AND '2199-12-31Z'
    ),
    PRIMARY KEY (account_id, id),
    FOREIGN KEY (account_id, storage_key) REFERENCES uploads
);
CREATE INDEX ON attachments (account_id, storage_key);
CREATE TRIGGER tombstone AFTER DELETE ON attachments FOR EACH ROW EXECUTE FUNCTION write_tombstone('attachment');
COMMENT ON COLUMN attachments.requirement_id IS 'Not a foreign key: deleting a requirement must not delete or refuse a file.';

CREATE FUNCTION update_upload_references() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE uploads
    SET unreferenced_since = CASE WHEN NOT EXISTS (
        SELECT FROM attachments
        WHERE (attachments.account_id, attachments.storage_key) = (uploads.account_id, uploads.storage_key)
    ) THEN now() END
    WHERE account_id = coalesce(NEW.account_id, OLD.account_id) AND storage_key IN (NEW.storage_key, OLD.storage_key);
    RETURN NULL;
END
$$;
CREATE TRIGGER upload_references AFTER INSERT OR DELETE OR UPDATE OF storage_key ON attachments
    FOR EACH ROW EXECUTE FUNCTION update_upload_references();

CREATE TYPE badge_kind AS ENUM ('first_doc', 'step_complete', 'ready_100');

CREATE TABLE badges (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    kind badge_kind NOT NULL,
    earned_at timestamptz NOT NULL CONSTRAINT earned_at__between_1970_and_2199 CHECK (
        earned_at BETWEEN '1970-01-01Z' AND '2199-12-31Z'
    ),
    PRIMARY KEY (account_id, id)
);
CREATE TRIGGER tombstone AFTER DELETE ON badges FOR EACH ROW EXECUTE FUNCTION write_tombstone('badge');
