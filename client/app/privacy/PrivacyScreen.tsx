import { BACKUP_RETENTION_DAYS } from '@salver/core/rules/deletion';
import { NOTICE_KEPT_DAYS } from '@salver/core/rules/noticeTopics';
import { DAY } from '@salver/core/rules/time';
import { PING_LIFE } from '@salver/core/rules/tracking';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  IconTile,
  InfoLine,
  Row,
  Screen,
  Section,
  space,
  Text,
  type IconName,
  type Tone,
} from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';
import type { privacy } from '@/locales/en/privacy';

interface DataCategory {
  key: keyof typeof privacy.policy.data;
  icon: IconName;
  tone: Tone;
  retentionDays?: number;
}

const DATA_CATEGORIES: DataCategory[] = [
  { key: 'profile', icon: 'user', tone: 'blue' },
  { key: 'location', icon: 'map-pin', tone: 'red', retentionDays: PING_LIFE / DAY },
  { key: 'pay', icon: 'clock', tone: 'green' },
  { key: 'chat', icon: 'lock', tone: 'violet' },
  { key: 'notifications', icon: 'bell', tone: 'amber', retentionDays: NOTICE_KEPT_DAYS },
  { key: 'account', icon: 'log-in', tone: 'blue' },
  { key: 'backups', icon: 'archive', tone: 'neutral', retentionDays: BACKUP_RETENTION_DAYS },
];

export default function PrivacyScreen(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  return (
    <Screen width="form">
      <Card stripe="blue" gap={space.xs}>
        <Text variant="title" heading={2}>
          {t('privacy.policy.controllerTitle')}
        </Text>
        <Text tone="soft">{t('privacy.policy.controller')}</Text>
      </Card>
      <Section title={t('privacy.policy.dataTitle')}>
        {DATA_CATEGORIES.map(({ key, icon, tone, retentionDays = 0 }) => (
          <Card key={key} gap={space.sm}>
            <Row gap={space.md}>
              <IconTile name={icon} tone={tone} />
              <Text variant="title" heading={3} grow>
                {t(`privacy.policy.data.${key}.title`)}
              </Text>
            </Row>
            <Text tone="soft">{t(`privacy.policy.data.${key}.content`)}</Text>
            <InfoLine icon="calendar" tone="blue">
              {t(`privacy.policy.data.${key}.retention`, { days: retentionDays })}
            </InfoLine>
          </Card>
        ))}
      </Section>
      <Section title={t('privacy.policy.rankingTitle')}>
        <Text tone="soft">{t('privacy.policy.ranking')}</Text>
      </Section>
      <Section title={t('privacy.policy.recipientsTitle')}>
        <Text tone="soft">{t('privacy.policy.recipients')}</Text>
      </Section>
      <Section title={t('privacy.policy.rightsTitle')}>
        <Text tone="soft">{t('privacy.policy.rights')}</Text>
        {navigate.canOpen('MyData') && (
          <Button
            label={t('privacy.myData.title')}
            icon="database"
            variant="tinted"
            onPress={() => navigate.backTo('MyData')}
          />
        )}
      </Section>
    </Screen>
  );
}
