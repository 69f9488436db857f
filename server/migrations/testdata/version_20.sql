INSERT INTO members (id, email, status, name, organization, show_organization, cohort, place_id, created_at) VALUES
    ('00000000-0000-0000-0000-000000000001', 'ines@example.org', 'approved', 'Inês Carvalho', 'Solar Commons', false, '2019', 2267057, now()),
    ('00000000-0000-0000-0000-000000000002', 'sara@example.org', 'approved', 'Sara Haddad', '', true, '2021', 2267057, now());

INSERT INTO roster_entries (email, name, organization, cohort, claimed_by) VALUES
    ('ines@example.org', 'Inês Carvalho', '', '2019', '00000000-0000-0000-0000-000000000001'),
    ('tom@example.org', 'Tom Visser', '', '2020', NULL);

INSERT INTO hosting_preferences (member_id) VALUES ('00000000-0000-0000-0000-000000000001');

INSERT INTO listings (
    host_id, client_id, status, title, approx_lat, approx_lng, accepting_guests, max_nights, min_notice_days, created_at, updated_at
)
SELECT member_id, 'listing', 'published', 'Spare room', 38.72, -9.14, accepting_guests, max_nights, min_notice_days, now(), now()
FROM hosting_preferences;

INSERT INTO stay_requests (
    id, guest_id, host_id, client_id, status, check_in, check_out, guests, message, city, time_zone, created_at, expires_at
) VALUES (
    '00000000-0000-0000-0000-000000000003', '00000000-0000-0000-0000-000000000002', '00000000-0000-0000-0000-000000000001',
    'request', 'completed', '2027-04-01', '2027-04-03', 1, 'Hello', 'Lisbon', 'Europe/Lisbon', now(), now());

INSERT INTO reviews (request_id, author_id, subject_id, rating, text, created_at)
SELECT id, guest_id, host_id, 4, 'A lovely stay.', now() FROM stay_requests;

INSERT INTO threads (member_a, member_b, request_id, last_sequence)
SELECT host_id, guest_id, id, 1 FROM stay_requests;

INSERT INTO thread_members (thread_id, member_id, other_member_id, last_activity_at)
SELECT id, member_a, member_b, now() FROM threads
UNION ALL
SELECT id, member_b, member_a, now() FROM threads;

INSERT INTO messages (thread_id, sequence, sender_id, client_id, text, sent_at)
SELECT id, 1, member_b, 'message', 'Landed!', now() FROM threads;
