/**
 * @jest-environment node
 */
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import axios from 'axios';
import { parse } from 'yaml';
import { EVENT_SCRIPTS } from './eventScripts.mjs';
import { startScriptedSocketServer } from './scriptedSocketServer.mjs';

const { io } = jest.requireActual('socket.io-client');

const SCHEMA_NAMES_BY_EVENT = {
  'driver:location': 'DriverLocation',
  'offer:closed': 'TripOfferClosed',
  'trip:accepted': 'Trip',
  'trip:cancelled': 'Trip',
  'trip:offer': 'TripOffer',
  'trip:status': 'Trip',
};

describe('EVENT_SCRIPTS', () => {
  const { schemas } = parse(readFileSync('server/openapi.yaml', 'utf8')).components;
  const events = Object.values(EVENT_SCRIPTS).flatMap((generateEvents) => [...generateEvents()]);

  it.each(Object.entries(SCHEMA_NAMES_BY_EVENT))(
    'emit %s with the fields of %s',
    (eventName, schemaName) => {
      const [, payload] = events.find(([name]) => name === eventName);

      expect(new Set(Object.keys(payload))).toEqual(new Set(schemas[schemaName].required));
    },
  );
});

describe('startScriptedSocketServer', () => {
  let apiServer;
  let server;

  beforeAll(async () => {
    jest.useRealTimers();
    apiServer = createServer((request, response) => response.end(request.url));
    await once(apiServer.listen(0, '127.0.0.1'), 'listening');
    server = await startScriptedSocketServer({
      port: 0,
      apiPort: apiServer.address().port,
      intervalMs: 1,
      generateEvents: EVENT_SCRIPTS['taken-offer'],
    });
  });

  afterAll(async () => {
    await server.stop();
    apiServer.close();
  });

  it('plays the script to a client in order', async () => {
    const socket = io(server.url, { transports: ['websocket'], reconnection: false });
    const eventNames = [];
    socket.onAny((eventName) => eventNames.push(eventName));

    await new Promise((resolve) => socket.once('offer:closed', resolve));

    expect(eventNames).toEqual(['trip:offer', 'offer:closed']);
  });

  it('forwards HTTP requests to the API', async () => {
    const response = await axios.get(`${server.url}/places?q=1`, { proxy: false });

    expect(response.data).toBe('/places?q=1');
  });
});
