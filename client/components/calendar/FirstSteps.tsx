import type { ResponseOf } from '@salver/core/api/table';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Menu, MenuRow, ProgressBar, Section, Stack } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';

const STEPS = [
  { key: 'jobTitles', icon: 'briefcase', screen: 'JobTitles' },
  { key: 'team', icon: 'user-plus', screen: 'Invites' },
  { key: 'event', icon: 'star', screen: 'NewEvent' },
] as const;

/** The checklist that replaces the empty state until the agency has an event. */
export function FirstSteps({
  completed,
}: {
  completed: ResponseOf<'GET /calendar/first-steps'>;
}): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const completedCount = STEPS.filter(({ key }) => completed[key]).length;
  const progressText = t('calendar.firstSteps.progress', { done: completedCount });
  return (
    <Stack style={styles.checklist}>
      <Section title={t('calendar.firstSteps.title')} hint={progressText}>
        <ProgressBar value={completedCount / STEPS.length} label={progressText} />
        <Menu>
          {STEPS.map(({ key, icon, screen }) => (
            <MenuRow
              key={key}
              title={t(`calendar.firstSteps.${key}`)}
              hint={completed[key] ? t('common.done') : t(`calendar.firstSteps.${key}Hint`)}
              icon={completed[key] ? 'check' : icon}
              tone={completed[key] ? 'green' : 'blue'}
              onPress={() => navigate(screen)}
            />
          ))}
        </Menu>
      </Section>
    </Stack>
  );
}

/** For a manager who has created an event but has not invited anyone. */
export function InviteTeamBanner(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  return (
    <Banner
      icon="user-plus"
      message={t('calendar.firstSteps.teamHint')}
      action={{ label: t('calendar.firstSteps.team'), onPress: () => navigate('Invites') }}
    />
  );
}

const styles = StyleSheet.create({
  checklist: { width: '100%', maxWidth: 560, alignSelf: 'center', paddingTop: 12 },
});
