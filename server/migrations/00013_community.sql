-- +goose Up
-- Exactly one row.
CREATE TABLE community (
    singleton boolean PRIMARY KEY DEFAULT true CHECK (singleton),
    name text NOT NULL,
    rules text NOT NULL,
    contact_email text
);

INSERT INTO community (name, rules) VALUES ('Porchlight', concat_ws(E'\n',
    'Treat every home, and everyone in it, with care.',
    'Stays are free. Never ask for or offer payment.',
    'Keep addresses and private messages to yourself.',
    'If your plans change, say so as early as you can.',
    'Report anything that feels unsafe.'
));
