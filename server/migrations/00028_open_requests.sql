-- +goose Up
-- A pending request is closed from its deadline, before the job marks it expired.
CREATE FUNCTION is_open_request(request stay_requests, now timestamptz) RETURNS boolean
LANGUAGE sql IMMUTABLE AS $$
    SELECT request.status = 'accepted' OR request.status = 'pending' AND request.expires_at > now
$$;
