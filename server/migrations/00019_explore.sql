-- +goose Up
CREATE EXTENSION IF NOT EXISTS cube;

-- A point in kilometres from the Earth's centre, where distances have no seam at the antimeridian or
-- the poles. The name of cube is qualified because pg_restore builds indexes with an empty search_path.
CREATE FUNCTION to_cartesian(lat float8, lng float8) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT public.cube(ARRAY[6371 * cosd(lat) * cosd(lng), 6371 * cosd(lat) * sind(lng), 6371 * sind(lat)])
$$;

-- Whether a point is within 25 km of a centre, on a sphere of radius 6371 km. PostgreSQL inlines the
-- function, so a B-tree index on the latitude column serves the first condition: 25 km is 0.225 degrees.
CREATE FUNCTION is_nearby(lat float8, lng float8, center_lat float8, center_lng float8) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT lat BETWEEN center_lat - 0.225 AND center_lat + 0.225
       AND sin(radians(lat)) * sin(radians(center_lat))
         + cos(radians(lat)) * cos(radians(center_lat)) * cos(radians(lng - center_lng)) >= cos(25 / 6371.0)
$$;

-- The listings that the list and the map search. A NULL filter matches every listing.
-- Without coalesce, the planner expects 0.5% of the rows to pass IS NULL, and then prefers sorting a
-- whole city to reading one page in index order.
CREATE FUNCTION searchable_listings(viewer_id uuid, check_in date, check_out date, guests integer, now timestamptz)
RETURNS SETOF listings
LANGUAGE sql STABLE AS $$
    SELECT * FROM published_listings(viewer_id) AS listing
    WHERE coalesce(first_failed_stay_rule(listing, check_in, check_out, guests, now) IS NULL, false)
$$;

-- The other members who live within 25 km of a centre, are in the directory and show their city.
CREATE FUNCTION nearby_members(viewer_id uuid, center_lat float8, center_lng float8) RETURNS SETOF members
LANGUAGE sql STABLE AS $$
    SELECT * FROM visible_members(viewer_id)
    WHERE id <> viewer_id AND directory_visible AND show_location
      AND is_nearby(city_lat, city_lng, center_lat, center_lng)
$$;

CREATE INDEX listings_newest_idx ON listings (created_at, id) WHERE status = 'published';
CREATE INDEX listings_nearest_idx ON listings USING gist (to_cartesian(approx_lat, approx_lng)) WHERE status = 'published';
CREATE INDEX listings_approx_point_idx ON listings (approx_lat, approx_lng) INCLUDE (host_id, status, accepting_guests)
WHERE status = 'published';
CREATE INDEX members_city_point_idx ON members (city_lat, city_lng) INCLUDE (id, name)
WHERE status = 'approved' AND directory_visible AND show_location;
