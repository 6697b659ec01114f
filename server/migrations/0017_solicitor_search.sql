-- array_to_string is only STABLE, which a generated column refuses. For text it is immutable.
CREATE FUNCTION join_words(words text[]) RETURNS text IMMUTABLE PARALLEL SAFE
RETURN array_to_string(words, ' ');

ALTER TABLE solicitors
    ADD city_key text COLLATE "C" GENERATED ALWAYS AS (normalize_words(city) || ' ') STORED,
    ADD terms tsvector GENERATED ALWAYS AS (
        to_search_terms(firm_name || ' ' || city || ' ' || postcode || ' ' || join_words(specialties))
    ) STORED;
