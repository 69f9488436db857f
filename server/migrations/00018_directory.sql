-- +goose Up
-- The first admin is approved before they have a name.
CREATE FUNCTION is_in_directory(member members) RETURNS boolean
LANGUAGE sql IMMUTABLE AS $$
    SELECT member.status = 'approved' AND member.directory_visible AND member.name <> ''
$$;

CREATE INDEX members_directory_idx ON members (cohort, place_id, show_location, id)
WHERE status = 'approved' AND directory_visible AND name <> '';

-- A member is hosting while they have a row here.
CREATE VIEW active_hosts AS
SELECT host_id AS member_id FROM listings WHERE status = 'published' AND accepting_guests;

CREATE INDEX listings_active_host_idx ON listings (host_id) WHERE status = 'published' AND accepting_guests;

-- Splits text into words without case or accents. Spaces and the characters . , ' " ( ) / - separate
-- words. Any other symbol, such as % or _, is a word of its own, as is each CJK character.
CREATE FUNCTION split_search_words(value text) RETURNS SETOF text
LANGUAGE sql IMMUTABLE AS $$
    SELECT left(word[1], 30)
    FROM regexp_matches(
        normalize_search_text(value), '[^[:space:][:punct:]\u2e80-\ud7af]+|[^[:space:].,''"()/-]', 'g'
    ) AS word
$$;

-- The space keeps the term distinct from every word.
CREATE FUNCTION build_cohort_term(cohort text) RETURNS text
LANGUAGE sql IMMUTABLE AS $$ SELECT 'cohort ' || cohort $$;

-- An inverted index of the directory. Each term's members are stored in name order, so a page reads
-- only its own rows however common the term is; a GIN index would have to sort every match.
-- A member's terms are the empty string, their cohort, and each prefix of each word that others may see.
CREATE TABLE directory_terms (
    term text COLLATE "C" NOT NULL,
    sort_key bytea NOT NULL,
    member_id uuid NOT NULL,
    PRIMARY KEY (term, sort_key, member_id)
);

CREATE INDEX directory_terms_member_idx ON directory_terms (member_id);

-- +goose StatementBegin
CREATE FUNCTION refresh_directory_terms() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
    visible_text text := concat_ws(' ',
        NEW.name,
        CASE WHEN NEW.show_organization THEN NEW.organization END,
        CASE WHEN NEW.show_location THEN NEW.city || ' ' || NEW.country END);
BEGIN
    IF TG_OP = 'UPDATE' THEN
        DELETE FROM directory_terms WHERE member_id = NEW.id;
    END IF;
    IF is_in_directory(NEW) THEN
        INSERT INTO directory_terms (term, sort_key, member_id)
        SELECT term, (SELECT convert_to(left(normalize_search_text(NEW.name), 80), 'UTF8')), NEW.id
        FROM (
            VALUES (''), (build_cohort_term(NEW.cohort))
            UNION
            SELECT left(word, generate_series(1, length(word))) FROM split_search_words(visible_text) AS word
        ) AS terms (term);
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER members_refresh_directory_terms
AFTER INSERT OR UPDATE OF status, name, organization, cohort, city, country, show_location, show_organization, directory_visible
ON members
FOR EACH ROW EXECUTE FUNCTION refresh_directory_terms();

-- The terms that a member must have to match a search, rarest first. Counting stops at 200 members.
-- +goose StatementBegin
CREATE FUNCTION list_search_terms(search_text text, cohort text) RETURNS text[]
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN ARRAY(
        SELECT required.term
        FROM (
            SELECT * FROM split_search_words(search_text)
            UNION
            SELECT build_cohort_term(cohort) WHERE cohort <> ''
        ) AS required (term)
        ORDER BY
            CASE WHEN count(*) OVER () > 1 THEN
                (SELECT count(*) FROM (SELECT FROM directory_terms WHERE term = required.term ORDER BY sort_key LIMIT 200) AS sample)
            END,
            length(required.term) DESC
    );
END
$$;
-- +goose StatementEnd
