import concurrently from 'concurrently';

// Offline mode skips Expo's account and version requests; the app needs neither.
const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

console.log('The browser preview will be at http://localhost:8082');
const { result } = concurrently(
  [
    // Only this server gets the terminal, for its QR code and keyboard commands.
    { name: 'phone', command: 'expo start --port 8081', env, raw: true },
    { name: 'preview', command: 'expo start ./dev --web --port 8082', env },
  ],
  { killOthersOn: ['failure', 'success'], prefix: 'name' },
);
result.catch(() => (process.exitCode = 1));
