import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import { connectServices, thisDevice } from '@/services/AppServices';
import { serverUrl } from '@/services/installation';

registerRootComponent(createApp(connectServices(serverUrl(), thisDevice)));
