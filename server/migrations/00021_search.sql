-- +goose Up
DROP TRIGGER members_refresh_directory_terms ON members;
DROP FUNCTION refresh_directory_terms, list_search_terms, build_cohort_term;
DROP TABLE directory_terms;
DROP INDEX members_name_idx, members_search_idx;

CREATE TYPE search_scope AS ENUM ('directory', 'managed_members');

-- An inverted index of the two lists of members. A term's members are stored in the list's
-- order, so a page stops at its last row however common the term is; a GIN index must sort every match.
-- A member's terms are the empty string, their tags, and prefixes of their words.
CREATE TABLE search_terms (
    scope search_scope NOT NULL,
    term text COLLATE "C" NOT NULL,
    sort_key bytea NOT NULL,
    member_id uuid NOT NULL,
    -- The member's tags and words, each after a space.
    words bytea NOT NULL,
    PRIMARY KEY (scope, term, sort_key, member_id) INCLUDE (words)
);

CREATE INDEX search_terms_member_idx ON search_terms (member_id);

-- The term under which a word's members are found: its first 1, 2, 3 or 6 characters. Leaving out
-- the other lengths keeps the index small.
CREATE FUNCTION build_search_term(word text) RETURNS text
LANGUAGE sql IMMUTABLE AS $$
    SELECT left(word, CASE WHEN length(word) >= 6 THEN 6 ELSE 3 END)
$$;

-- A tag filters by the exact value of a field. No word starts with a hyphen, so typed text matches no tag.
CREATE FUNCTION build_search_tag(field text, value text) RETURNS text
LANGUAGE sql IMMUTABLE AS $$ SELECT '-' || left(md5(field || nullif(value, '')), 12) $$;

-- A member's rows. A NULL tag is ignored. The two length limits keep a row within a B-tree's 2,704 bytes.
CREATE FUNCTION build_search_rows(scope search_scope, member_id uuid, sort_text text, search_text text, tags text[])
RETURNS SETOF search_terms
LANGUAGE sql STABLE AS $$
    WITH words AS MATERIALIZED (SELECT DISTINCT word FROM split_search_words(search_text) AS word)
    SELECT scope, term, (SELECT convert_to(left(normalize_search_text(sort_text), 80), 'UTF8')), member_id,
        (SELECT substr(convert_to(' ' || array_to_string(tags || array_agg(word), ' '), 'UTF8'), 1, 2200) FROM words)
    FROM (
        SELECT unnest(array_append(tags, ''))
        UNION
        SELECT unnest(ARRAY[left(word, 1), left(word, 2), left(word, 3), build_search_term(word)]) FROM words
    ) AS terms (term)
    WHERE term IS NOT NULL
$$;

-- The members after a key that have every tag, and a word that starts with each word of search_text.
-- It reads the members of the rarest term, which it finds by counting up to 100 members of each.
CREATE FUNCTION search_members(target_scope search_scope, search_text text, tags text[], after_sort_key bytea, after_id uuid)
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
      AND (sort_key, member_id) > (after_sort_key, after_id)
      AND words LIKE ALL (ARRAY(SELECT convert_to('% ' || regexp_replace(word, '[\\%_]', '\\\&') || '%', 'UTF8') FROM required))
    ORDER BY sort_key, member_id
$$;

-- The directory leaves out the fields that a member hides. Admins search the members who have applied.
CREATE FUNCTION build_member_search_rows(member members) RETURNS SETOF search_terms
LANGUAGE sql STABLE AS $$
    SELECT * FROM build_search_rows('directory', member.id, member.name,
        concat_ws(' ',
            member.name,
            CASE WHEN member.show_organization THEN member.organization END,
            CASE WHEN member.show_location THEN member.city || ' ' || member.country END),
        ARRAY[build_search_tag('cohort', member.cohort)])
    WHERE is_in_directory(member)
    UNION ALL
    SELECT * FROM build_search_rows('managed_members', member.id, member.name, member.name || ' ' || member.email,
        ARRAY[
            build_search_tag('status', member.status::text),
            build_search_tag('role', member.role::text),
            build_search_tag('local part', split_part(member.email, '@', 1))])
    WHERE member.status <> 'deleted' AND (member.status <> 'pending' OR member.applied_at IS NOT NULL)
$$;

-- +goose StatementBegin
CREATE FUNCTION refresh_member_terms() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM search_terms WHERE member_id = NEW.id;
    INSERT INTO search_terms SELECT * FROM build_member_search_rows(NEW);
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER members_index_inserted AFTER INSERT ON members
FOR EACH ROW EXECUTE FUNCTION refresh_member_terms();

CREATE TRIGGER members_index_updated AFTER UPDATE ON members
FOR EACH ROW
WHEN ((OLD.email, OLD.status, OLD.role, OLD.name, OLD.organization, OLD.cohort, OLD.city, OLD.country,
       OLD.show_location, OLD.show_organization, OLD.directory_visible, OLD.applied_at)
    IS DISTINCT FROM
      (NEW.email, NEW.status, NEW.role, NEW.name, NEW.organization, NEW.cohort, NEW.city, NEW.country,
       NEW.show_location, NEW.show_organization, NEW.directory_visible, NEW.applied_at))
EXECUTE FUNCTION refresh_member_terms();

INSERT INTO search_terms SELECT built.* FROM members, build_member_search_rows(members) AS built;
