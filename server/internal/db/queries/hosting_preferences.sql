-- name: GetHostingPreferences :one
SELECT * FROM hosting_preferences WHERE member_id = @member_id;

-- name: CreateDefaultHostingPreferences :exec
INSERT INTO hosting_preferences (member_id) VALUES (@member_id) ON CONFLICT DO NOTHING;

-- name: SaveHostingPreferences :exec
INSERT INTO hosting_preferences (member_id, accepting_guests, max_nights, min_notice_days, note)
VALUES (@member_id, @accepting_guests, @max_nights, @min_notice_days, @note)
ON CONFLICT (member_id) DO UPDATE
SET accepting_guests = @accepting_guests, max_nights = @max_nights, min_notice_days = @min_notice_days, note = @note;

-- name: DeleteHostingPreferences :exec
DELETE FROM hosting_preferences WHERE member_id = @member_id;
