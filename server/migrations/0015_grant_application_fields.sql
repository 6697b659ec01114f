ALTER TABLE visas ADD COLUMN application_fields jsonb
    CONSTRAINT application_fields__at_most_1000_characters CHECK (char_length(application_fields::text) <= 1000);
