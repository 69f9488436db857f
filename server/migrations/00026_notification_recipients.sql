-- +goose Up
-- The members who can be notified, with their preferences.
CREATE VIEW notification_recipients AS
SELECT members.id, members.email, members.status,
    coalesce(requests, true)::boolean AS requests, coalesce(messages, true)::boolean AS messages,
    coalesce(community, true)::boolean AS community, coalesce(reviews, true)::boolean AS reviews
FROM members
LEFT JOIN notification_preferences ON member_id = members.id
WHERE members.status <> 'deleted';
