import { getSettings } from '../settings/settingsQueries.js';
import { renderPrivacyPage } from './privacyPage.js';
import { PRIVACY_POLICY } from './privacyPolicy.js';

export function registerPolicyRoutes(app, { database }) {
  app.get('/policy', async (_request, response) => {
    const { policyVersion } = await getSettings(database);
    response.json({ version: policyVersion, ...PRIVACY_POLICY });
  });

  app.get('/privacy', async (_request, response) => {
    response.type('html').send(renderPrivacyPage(await getSettings(database)));
  });
}
