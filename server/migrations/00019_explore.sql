-- +goose Up
-- Whether a point is within 25 km of a centre, on a sphere of radius 6371 km. PostgreSQL inlines the
-- function, so a B-tree index on the latitude column serves the first condition: 25 km is 0.225 degrees.
CREATE FUNCTION is_nearby(lat float8, lng float8, center_lat float8, center_lng float8) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT lat BETWEEN center_lat - 0.225 AND center_lat + 0.225
       AND sin(radians(lat)) * sin(radians(center_lat))
         + cos(radians(lat)) * cos(radians(center_lat)) * cos(radians(lng - center_lng)) >= cos(25 / 6371.0)
$$;
