-- +goose Up
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Removes case and accents. The names are schema-qualified because pg_restore evaluates generated
-- columns with an empty search_path. PL/pgSQL keeps its plan, whereas an SQL function that cannot be
-- inlined is planned again by every statement.
-- +goose StatementBegin
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE
AS $$ BEGIN RETURN lower(public.unaccent('public.unaccent', value)); END $$;
-- +goose StatementEnd

-- A LIKE pattern that escapes \, % and _, and lets anything stand between the words of value.
CREATE FUNCTION build_search_pattern(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT '%' || replace(regexp_replace(normalize_search_text(value), '[\\%_]', '\\\&', 'g'), ' ', '%') || '%'
$$;
