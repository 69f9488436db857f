-- +goose Up
-- A member's export: one JSON document for each kind of record, or NULL where they have none.
-- Columns are listed by name, so a new one stays out until it is added here. Of another member,
-- a document holds at most the name.
CREATE FUNCTION export_member_records(exporter_id uuid) RETURNS TABLE (name text, content json)
LANGUAGE sql STABLE AS $$
    SELECT 'profile', to_json(item) FROM (
        SELECT id, email, status, role, name, photo_key, bio, organization, cohort, linkedin_url, city, country,
            show_location, show_organization, directory_visible, application_reason, applied_at, created_at
        FROM members WHERE id = exporter_id
    ) AS item

    UNION ALL SELECT 'roster-entries', json_agg(item) FROM (
        SELECT email, name, organization, cohort FROM own_roster_entries(exporter_id) ORDER BY email
    ) AS item

    UNION ALL SELECT 'hosting-preferences', to_json(item) FROM (
        SELECT accepting_guests, max_nights, min_notice_days, note FROM hosting_preferences WHERE member_id = exporter_id
    ) AS item

    UNION ALL SELECT 'listings', json_agg(item) FROM (
        SELECT id, status, title, description, place_type, capacity, rules, photo_keys, address, lat, lng,
            arrival_instructions, check_in_time, city, country, created_at, updated_at,
            ARRAY(
                SELECT json_build_object('kind', kind, 'first_night', start_date, 'last_night', end_date)
                FROM availability_ranges WHERE listing_id = listings.id ORDER BY start_date
            ) AS availability
        FROM listings WHERE host_id = exporter_id ORDER BY created_at
    ) AS item

    UNION ALL SELECT 'stay-requests', json_agg(item) FROM (
        SELECT request.id, guest.name AS guest, host.name AS host, request.status, request.city,
            check_in, check_out, guests, request.created_at,
            CASE WHEN guest_id = exporter_id THEN message END AS own_message,
            ARRAY(
                SELECT json_build_object('type', type, 'note', note, 'check_in', event.check_in,
                    'check_out', event.check_out, 'created_at', event.created_at)
                FROM stay_events AS event WHERE request_id = request.id AND actor_id = exporter_id ORDER BY event.id
            ) AS own_actions
        FROM stay_requests AS request
        JOIN members AS guest ON guest.id = guest_id
        JOIN members AS host ON host.id = host_id
        WHERE exporter_id IN (guest_id, host_id) ORDER BY request.created_at
    ) AS item

    UNION ALL SELECT 'reviews', json_agg(item) FROM (
        SELECT request_id, rating, text, created_at, removed_at FROM reviews WHERE author_id = exporter_id ORDER BY created_at
    ) AS item

    UNION ALL SELECT 'messages', json_agg(item) FROM (
        SELECT thread_id, recipient.name AS recipient, text, sent_at, removed_at
        FROM messages
        JOIN thread_members USING (thread_id)
        JOIN members AS recipient ON recipient.id = other_member_id
        WHERE sender_id = exporter_id AND member_id = exporter_id ORDER BY thread_id, sequence
    ) AS item

    UNION ALL SELECT 'connections', json_agg(item) FROM (
        SELECT name, connections.created_at FROM connections JOIN members ON members.id = other_member_id
        WHERE member_id = exporter_id ORDER BY connections.created_at
    ) AS item

    UNION ALL SELECT 'posts', json_agg(item) FROM (
        SELECT id, kind, visibility, title, body, photo_keys, place_id AS geonames_id, lat, lng,
            event_start, event_end, travel_from, travel_to, created_at, edited_at
        FROM posts WHERE author_id = exporter_id AND cancelled_at IS NULL ORDER BY created_at
    ) AS item

    UNION ALL SELECT 'replies', json_agg(item) FROM (
        SELECT post_id, text, created_at, edited_at FROM replies WHERE author_id = exporter_id ORDER BY created_at
    ) AS item

    UNION ALL SELECT 'event-attendance', json_agg(item) FROM (
        SELECT post_id, created_at FROM event_attendees WHERE member_id = exporter_id ORDER BY created_at
    ) AS item

    UNION ALL SELECT 'host-offers', json_agg(item) FROM (
        SELECT post_id, listing_id, note, created_at FROM host_offers WHERE host_id = exporter_id ORDER BY created_at
    ) AS item

    UNION ALL SELECT 'blocked-members', json_agg(item) FROM (
        SELECT name, blocks.created_at FROM blocks JOIN members ON members.id = blocked_id
        WHERE blocker_id = exporter_id ORDER BY blocks.created_at
    ) AS item

    UNION ALL SELECT 'reports', json_agg(item) FROM (
        SELECT target_type, reason, details, created_at FROM reports WHERE reporter_id = exporter_id ORDER BY created_at
    ) AS item

    UNION ALL SELECT 'notifications', json_agg(item) FROM (
        SELECT type, request_id, post_id, created_at, read_at FROM visible_notifications(exporter_id) ORDER BY created_at
    ) AS item

    UNION ALL SELECT 'notification-preferences', to_json(item) FROM (
        SELECT requests, messages, community, reviews FROM notification_preferences WHERE member_id = exporter_id
    ) AS item

    UNION ALL SELECT 'passkeys', json_agg(item) FROM (
        SELECT device_name, created_at, last_used_at FROM passkeys WHERE member_id = exporter_id ORDER BY created_at
    ) AS item

    UNION ALL SELECT 'devices', json_agg(item) FROM (
        SELECT device_name, created_at, last_used_at FROM sessions WHERE member_id = exporter_id ORDER BY created_at
    ) AS item
$$;
