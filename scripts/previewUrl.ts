/** Where `npm run preview:serve` serves the production preview. */
export const PREVIEW_URL = 'http://127.0.0.1:8083';
