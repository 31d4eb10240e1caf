import type { NoticeTopic } from '@salver/core/rules/noticeTopics';
import type { IconName, Tone } from '@/components/ui';

export const TOPIC_ICONS: Record<NoticeTopic, { name: IconName; tone: Tone }> = {
  offers: { name: 'inbox', tone: 'violet' },
  openShifts: { name: 'zap', tone: 'violet' },
  changes: { name: 'edit-3', tone: 'amber' },
  cancellations: { name: 'x-circle', tone: 'red' },
  reminders: { name: 'bell', tone: 'blue' },
  hours: { name: 'clock', tone: 'amber' },
  pay: { name: 'credit-card', tone: 'green' },
  filled: { name: 'check-circle', tone: 'green' },
  declines: { name: 'user-x', tone: 'amber' },
  withdrawals: { name: 'user-minus', tone: 'red' },
  gaps: { name: 'alert-triangle', tone: 'red' },
  attendance: { name: 'map-pin', tone: 'amber' },
  chat: { name: 'message-square', tone: 'blue' },
  team: { name: 'users', tone: 'blue' },
};
