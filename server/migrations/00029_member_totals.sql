-- +goose Up
DROP VIEW active_hosts;
DROP INDEX listings_active_host_idx;

-- Stored so that a profile and a directory row read this table alone. The triggers below write them.
ALTER TABLE members
    ADD COLUMN active_listing_count integer NOT NULL DEFAULT 0,
    ADD COLUMN stays_hosted integer NOT NULL DEFAULT 0,
    ADD COLUMN rating_sum integer NOT NULL DEFAULT 0,
    ADD COLUMN review_count integer NOT NULL DEFAULT 0;

-- A member is hosting while they have an active listing.
CREATE FUNCTION is_active_listing(listing listings) RETURNS boolean
LANGUAGE sql IMMUTABLE AS $$ SELECT coalesce(listing.status = 'published' AND listing.accepting_guests, false) $$;

-- A member's row of member_summaries, for a query that has read the member already.
CREATE FUNCTION summarize_member(member members) RETURNS SETOF member_summaries
LANGUAGE sql IMMUTABLE AS $$
    SELECT member.id, member.status, member.name, member.photo_key, member.organization, member.city, member.country,
        member.show_location, member.show_organization
$$;

-- Each function adds the NEW row's contribution and subtracts the OLD row's. A missing row is NULL.
-- +goose StatementBegin
CREATE FUNCTION adjust_active_listing_count() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
    delta integer := is_active_listing(NEW)::integer - is_active_listing(OLD)::integer;
BEGIN
    UPDATE members SET active_listing_count = active_listing_count + delta
    WHERE id = coalesce(NEW.host_id, OLD.host_id) AND delta <> 0;
    RETURN NULL;
END
$$;

CREATE FUNCTION adjust_stays_hosted() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
    delta integer := (NEW.status = 'completed')::integer - coalesce(OLD.status = 'completed', false)::integer;
BEGIN
    UPDATE members SET stays_hosted = stays_hosted + delta WHERE id = NEW.host_id AND delta <> 0;
    RETURN NULL;
END
$$;

CREATE FUNCTION adjust_member_rating() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
    delta integer := (NEW.removed_at IS NULL)::integer - (TG_OP = 'UPDATE' AND OLD.removed_at IS NULL)::integer;
BEGIN
    UPDATE members SET rating_sum = rating_sum + delta * NEW.rating, review_count = review_count + delta
    WHERE id = NEW.subject_id AND delta <> 0;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER listings_count_active AFTER INSERT OR DELETE OR UPDATE OF status, accepting_guests ON listings
FOR EACH ROW EXECUTE FUNCTION adjust_active_listing_count();

-- Requests and reviews are never deleted, and a review's rating never changes.
CREATE TRIGGER stay_requests_count_completed AFTER INSERT OR UPDATE OF status ON stay_requests
FOR EACH ROW EXECUTE FUNCTION adjust_stays_hosted();

CREATE TRIGGER reviews_count_rating AFTER INSERT OR UPDATE OF removed_at ON reviews
FOR EACH ROW EXECUTE FUNCTION adjust_member_rating();

UPDATE members
SET active_listing_count = (SELECT count(*) FROM listings WHERE host_id = members.id AND is_active_listing(listings)),
    stays_hosted = (SELECT count(*) FROM stay_requests WHERE host_id = members.id AND stay_requests.status = 'completed'),
    (rating_sum, review_count) = (
        SELECT coalesce(sum(rating), 0), count(*) FROM reviews WHERE subject_id = members.id AND removed_at IS NULL);

-- Every list looks up a member for each row. A hash index finds one in a single page at any size.
CREATE INDEX members_id_idx ON members USING hash (id);
