import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import { connectServices, thisDevice } from '@/services/AppServices';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin;

registerRootComponent(createApp(connectServices(serverUrl, thisDevice)));
