export { loadPreferences, preferences, savePreferences, usePreferences } from './preferences';
