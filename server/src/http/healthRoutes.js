export function registerHealthRoutes(app, { database }) {
  app.get('/health', async (_request, response) => {
    await database.queryRow('SELECT 1 FROM settings');
    response.json({ status: 'ok' });
  });
}
