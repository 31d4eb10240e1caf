import type { ReactNode } from 'react';
import { Screen } from '@/components/ui';
import { SETTINGS_GROUPS } from '../navigation/menus';
import { ScreenMenus } from './ScreenMenus';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenMenus groups={SETTINGS_GROUPS} />
    </Screen>
  );
}
