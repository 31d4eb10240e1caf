import type { ReactNode } from 'react';
import { ChoiceTiles, Screen, Section } from '@/components/ui';
import { useLanguage } from '@/contexts/LanguageContext';
import { useThemeChoice } from '@/contexts/ThemeContext';
import { useText } from '@/hooks/useText';

export default function AppearanceScreen(): ReactNode {
  const t = useText();
  const theme = useThemeChoice();
  const language = useLanguage();
  return (
    <Screen width="form">
      <Section title={t('shell.appearance.theme')}>
        <ChoiceTiles
          label={t('shell.appearance.theme')}
          hideLabel
          columns={3}
          value={theme.choice}
          onChange={theme.choose}
          options={[
            { value: 'system', label: t('shell.appearance.system'), icon: 'smartphone' },
            { value: 'light', label: t('shell.appearance.light'), icon: 'sun' },
            { value: 'dark', label: t('shell.appearance.dark'), icon: 'moon' },
          ]}
        />
      </Section>
      <Section title={t('shell.appearance.language')} hint={t('shell.appearance.languageHint')}>
        <ChoiceTiles
          label={t('shell.appearance.language')}
          hideLabel
          value={language.choice}
          onChange={language.setChoice}
          options={[
            { value: 'device', label: t('shell.appearance.deviceLanguage') },
            // Each is named in itself, for someone who cannot read the current one.
            { value: 'en', label: 'English' },
            { value: 'es', label: 'Español' },
            { value: 'it', label: 'Italiano' },
          ]}
        />
      </Section>
    </Screen>
  );
}
