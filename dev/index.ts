import { registerRootComponent } from 'expo';
import { createDevApp } from './createDevApp';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const devPageUrl = process.env.EXPO_PUBLIC_DEV_PAGE_URL;
if (!serverUrl || !devPageUrl) {
  throw new Error(
    'EXPO_PUBLIC_SERVER_URL and EXPO_PUBLIC_DEV_PAGE_URL are unset. Run `npm run dev`.',
  );
}

registerRootComponent(createDevApp(serverUrl, devPageUrl));
