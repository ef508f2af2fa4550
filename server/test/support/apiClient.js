import supertest from 'supertest';

/** Returns a supertest agent for the server at `url`; anonymous when `token` is omitted. */
export function createApiClient({ url }, token) {
  const agent = supertest.agent(url);
  return token ? agent.auth(token, { type: 'bearer' }) : agent;
}

/** Reduces an error response to a string such as `409 already_taken`. */
export function describeError(response) {
  return `${response.status} ${response.body.error?.code}`;
}
