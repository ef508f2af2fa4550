-- Up Migration

-- Socket.IO's PostgreSQL adapter passes payloads over 8,000 bytes through this table.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
