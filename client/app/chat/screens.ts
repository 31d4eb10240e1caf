import { useUnreadMessageCount } from '@/components/chat/useUnreadMessageCount';
import type { Screens } from '../navigation/ScreenDefinition';

export { ChatProvider as Provider } from './ChatProvider';

const chatScreen = {
  load: () => import('./ChatScreen'),
  title: 'chat.title',
  access: 'participate',
} as const;

export const screens: Screens = {
  Chat: { ...chatScreen, icon: 'message-square', useBadge: useUnreadMessageCount },
  Conversation: chatScreen,
  ChatDevices: {
    load: () => import('./ChatDevicesScreen'),
    title: 'chat.devices.title',
    hint: 'chat.devices.hint',
    access: 'participate',
    icon: 'lock',
    tone: 'green',
  },
};
