-- +goose Up
DROP TRIGGER members_refresh_directory_terms ON members;
DROP FUNCTION refresh_directory_terms, list_search_terms, build_cohort_term, build_search_pattern;
DROP TABLE directory_terms;
DROP INDEX members_name_idx, members_search_idx;
ALTER TABLE roster_entries DROP COLUMN search_text;

CREATE TYPE search_scope AS ENUM ('directory', 'managed_members', 'roster');

-- An inverted index of every list that can be searched. A term's records are stored in the list's
-- order, so a page stops at its last row however common the term is; a GIN index must sort every match.
-- A record's terms are the empty string, its tags, and the terms of its words' prefixes.
CREATE TABLE search_terms (
    scope search_scope NOT NULL,
    term text COLLATE "C" NOT NULL,
    sort_key bytea NOT NULL,
    record_id uuid NOT NULL,
    -- The record's tags and words, each after a space.
    words bytea NOT NULL,
    PRIMARY KEY (scope, term, sort_key, record_id) INCLUDE (words)
);

CREATE INDEX search_terms_record_idx ON search_terms (record_id, scope);

-- The term under which a prefix is indexed. Leaving out the other lengths keeps the index small.
CREATE FUNCTION build_search_term(prefix text) RETURNS text
LANGUAGE sql IMMUTABLE AS $$
    SELECT left(prefix, CASE WHEN length(prefix) >= 6 THEN 6 ELSE 3 END)
$$;

-- A tag filters by the exact value of a field. No word starts with a hyphen, so typed text matches no tag.
CREATE FUNCTION build_search_tag(field text, value text) RETURNS text
LANGUAGE sql IMMUTABLE AS $$ SELECT '-' || left(md5(field || nullif(value, '')), 12) $$;

-- Replaces a record's terms. A NULL search_text removes the record, and a NULL tag is ignored.
-- +goose StatementBegin
CREATE FUNCTION index_record(target_scope search_scope, target_id uuid, sort_text text, search_text text, VARIADIC tags text[])
RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
    word_list text[] := ARRAY(SELECT DISTINCT word FROM split_search_words(search_text) AS word ORDER BY word);
    -- The two length limits keep a row within a B-tree's 2,704 bytes.
    new_sort_key bytea := convert_to(left(normalize_search_text(sort_text), 80), 'UTF8');
    new_words bytea := substr(convert_to(' ' || array_to_string(tags || word_list, ' '), 'UTF8'), 1, 2200);
BEGIN
    PERFORM FROM search_terms
    WHERE (scope, term, sort_key, record_id) = (target_scope, '', new_sort_key, target_id) AND words = new_words;
    IF FOUND AND search_text IS NOT NULL THEN
        RETURN;
    END IF;

    DELETE FROM search_terms WHERE record_id = target_id AND scope = target_scope;
    INSERT INTO search_terms (scope, term, sort_key, record_id, words)
    SELECT target_scope, terms.term, new_sort_key, target_id, new_words
    FROM (
        SELECT unnest(array_append(tags, ''))
        UNION
        SELECT build_search_term(left(word, prefix_length)) FROM unnest(word_list) AS word, generate_series(1, 6) AS prefix_length
    ) AS terms (term)
    WHERE terms.term IS NOT NULL AND search_text IS NOT NULL;
END
$$;
-- +goose StatementEnd

-- The records after a key that have every tag, and a word that starts with each word of search_text.
-- It reads the records of the rarest term, which it finds by counting up to 100 records of each.
CREATE FUNCTION search_records(target_scope search_scope, search_text text, tags text[], after_sort_key bytea, after_id uuid)
RETURNS SETOF search_terms
LANGUAGE sql STABLE AS $$
    WITH required (word, term) AS MATERIALIZED (
        SELECT word, build_search_term(word) FROM split_search_words(search_text) AS word
        UNION ALL
        SELECT tag, tag FROM unnest(tags) AS tag WHERE tag IS NOT NULL
    )
    SELECT * FROM search_terms
    WHERE scope = target_scope
      AND term = coalesce((
          SELECT required.term FROM required
          ORDER BY
              CASE WHEN count(*) OVER () > 1 THEN (
                  SELECT count(*) FROM (
                      SELECT FROM search_terms WHERE scope = target_scope AND term = required.term ORDER BY sort_key LIMIT 100
                  ) AS sample)
              END,
              length(required.term) DESC
          LIMIT 1), '')
      AND (sort_key, record_id) > (after_sort_key, after_id)
      AND words LIKE ALL (ARRAY(SELECT convert_to('% ' || regexp_replace(word, '[\\%_]', '\\\&') || '%', 'UTF8') FROM required))
    ORDER BY sort_key, record_id
$$;

-- The directory leaves out the fields that a member hides. Admins search the members who have applied.
-- +goose StatementBegin
CREATE FUNCTION index_member(member members) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM index_record('directory', member.id, member.name,
        CASE WHEN is_in_directory(member) THEN concat_ws(' ',
            member.name,
            CASE WHEN member.show_organization THEN member.organization END,
            CASE WHEN member.show_location THEN member.city || ' ' || member.country END)
        END,
        build_search_tag('cohort', member.cohort));
    PERFORM index_record('managed_members', member.id, member.name,
        CASE WHEN member.status <> 'deleted' AND (member.status <> 'pending' OR member.applied_at IS NOT NULL)
            THEN member.name || ' ' || member.email
        END,
        build_search_tag('status', member.status::text), build_search_tag('role', member.role::text));
END
$$;

CREATE FUNCTION index_roster_entry(entry roster_entries) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM index_record('roster', entry.id, entry.email, concat_ws(' ', entry.name, entry.email, entry.organization, entry.cohort), NULL);
END
$$;

CREATE FUNCTION refresh_member_terms() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM index_member(NEW);
    RETURN NULL;
END
$$;

CREATE FUNCTION refresh_roster_terms() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'DELETE' THEN
        DELETE FROM search_terms WHERE record_id = OLD.id;
    ELSE
        PERFORM index_roster_entry(NEW);
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER members_refresh_terms
AFTER INSERT OR UPDATE OF
    email, status, role, name, organization, cohort, city, country, show_location, show_organization, directory_visible, applied_at
ON members
FOR EACH ROW EXECUTE FUNCTION refresh_member_terms();

CREATE TRIGGER roster_entries_refresh_terms
AFTER INSERT OR DELETE OR UPDATE OF email, name, organization, cohort ON roster_entries
FOR EACH ROW EXECUTE FUNCTION refresh_roster_terms();

SELECT index_member(members) FROM members;
SELECT index_roster_entry(roster_entries) FROM roster_entries;
