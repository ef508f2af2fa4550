import { execSync } from 'node:child_process';

// An empty API address means the page's own origin, where the browser tests serve the build.
execSync('npx expo export --platform web dev', {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: '' },
});
