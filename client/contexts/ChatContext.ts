import type { Chat } from '@/services/chat/createChat';
import { requiredContext } from './requiredContext';

/** The chat of the current membership. The value is null until the chat service has loaded. */
export const [ChatContext, useChat] = requiredContext<Chat>('ChatContext');
