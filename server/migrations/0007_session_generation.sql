-- Up Migration

-- A session that started without a code is valid only in the generation in which it started.
-- Switching verification on starts a new generation, which revokes them all with one write.
ALTER TABLE settings ADD COLUMN session_generation integer NOT NULL DEFAULT 0;
ALTER TABLE users ADD COLUMN session_generation integer NOT NULL DEFAULT 0;
