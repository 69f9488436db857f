-- name: FindOrCreateMember :one
-- The no-op update locks and returns an existing row. Its column does not fire the directory's trigger.
INSERT INTO members (email, created_at) VALUES (@email::text, @now)
ON CONFLICT (email) DO UPDATE SET created_at = members.created_at
RETURNING *;

-- name: GetMemberProfile :one
SELECT sqlc.embed(member_summaries), member.bio, member.cohort, member.linkedin_url, member.created_at,
    EXISTS (SELECT FROM active_hosts WHERE active_hosts.member_id = member.id) AS is_hosting,
    ARRAY(SELECT id FROM listings WHERE host_id = member.id AND listings.status = 'published')::uuid[] AS listing_ids,
    (SELECT count(*) FROM stay_requests AS hosted
     WHERE hosted.host_id = member.id AND hosted.status = 'completed')::integer AS stays_hosted,
    totals.rating_sum, totals.review_count
FROM visible_members(@viewer_id::uuid) AS member
JOIN member_summaries ON member_summaries.id = member.id
CROSS JOIN (
    SELECT coalesce(sum(rating), 0)::integer AS rating_sum, count(*)::integer AS review_count
    FROM reviews WHERE subject_id = @member_id::uuid AND removed_at IS NULL
) AS totals
WHERE member.id = @member_id::uuid;

-- name: UpdateProfile :one
UPDATE members
SET name = @name, photo_key = @photo_key, bio = @bio, organization = @organization, linkedin_url = @linkedin_url,
    place_id = @place_id, city = @city, country = @country, city_lat = @city_lat, city_lng = @city_lng,
    show_location = @show_location, show_organization = @show_organization, directory_visible = @directory_visible
WHERE id = @id
RETURNING *;

-- name: UpdatePrivacySettings :one
UPDATE members
SET show_location = coalesce(sqlc.narg(show_location), show_location),
    show_organization = coalesce(sqlc.narg(show_organization), show_organization),
    directory_visible = coalesce(sqlc.narg(directory_visible), directory_visible)
WHERE id = @id
RETURNING *;

-- name: AnonymizeMember :exec
UPDATE members
SET status = 'deleted', email = NULL, auth_subject = DEFAULT, role = DEFAULT,
    name = DEFAULT, photo_key = DEFAULT, bio = DEFAULT, organization = DEFAULT, cohort = DEFAULT, linkedin_url = DEFAULT,
    place_id = DEFAULT, city = DEFAULT, country = DEFAULT, city_lat = DEFAULT, city_lng = DEFAULT,
    show_location = DEFAULT, show_organization = DEFAULT, directory_visible = DEFAULT,
    application_reason = DEFAULT, applied_at = DEFAULT
WHERE id = @id;
