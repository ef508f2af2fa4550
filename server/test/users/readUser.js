import { findUser } from '../../src/users/userQueries.js';

/** Reads a user from the database, which also works once that user's token is revoked. */
export function readUser(server, { id }) {
  return findUser(server.context.database, id);
}
