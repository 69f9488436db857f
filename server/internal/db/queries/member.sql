-- name: FindOrCreateMember :one
-- The no-op update locks and returns an existing row.
INSERT INTO members (email, created_at) VALUES (@email::text, @now)
ON CONFLICT (email) DO UPDATE SET created_at = members.created_at
RETURNING *;

-- name: GetMemberProfile :one
SELECT sqlc.embed(member_summaries), member.bio, member.cohort, member.linkedin_url, member.created_at,
    (member.active_listing_count > 0)::boolean AS is_hosting, member.stays_hosted, member.rating_sum, member.review_count,
    ARRAY(SELECT id FROM listings WHERE host_id = member.id AND listings.status = 'published')::uuid[] AS listing_ids
FROM visible_members(@viewer_id::uuid) AS member
CROSS JOIN summarize_member(member) AS member_summaries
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
