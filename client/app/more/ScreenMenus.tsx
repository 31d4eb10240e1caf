import type { ReactNode } from 'react';
import { Grid, Menu, MenuRow, space, useLayout } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';
import type { MenuGroup } from '../navigation/menus';
import type { RegisteredScreen } from '../navigation/registry';
import { holds, pick, useSiteMap } from '../navigation/SiteMap';

function ScreenRow({ screen }: { screen: RegisteredScreen }): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const { name, title, hint, icon, tone, useBadge } = screen;
  return (
    <MenuRow
      title={t(title)}
      hint={hint && t(hint)}
      icon={icon}
      tone={tone}
      count={useBadge()}
      onPress={() => navigate(name)}
    />
  );
}

/** Lists the screens that the member may open, but for those that tabs or the sidebar show. */
export function ScreenMenus({ groups }: { groups: readonly MenuGroup[] }): ReactNode {
  const t = useText();
  const { open, tabs, shortcuts } = useSiteMap();
  const shown = useLayout() === 'wide' ? [...tabs, ...shortcuts] : tabs;
  return (
    <Grid columns={{ wide: 2 }} gap={space.section}>
      {groups.map(({ title, screens }) => {
        const rows = pick(open, screens).filter(({ name }) => !holds(shown, name));
        return (
          rows.length > 0 && (
            <Menu key={title} title={t(title)}>
              {rows.map((screen) => (
                <ScreenRow key={screen.name} screen={screen} />
              ))}
            </Menu>
          )
        );
      })}
    </Grid>
  );
}
