import { BRAND } from '@salver/core/brand';
import type { ReactNode } from 'react';
import { Button, Mark, Row, Screen, space, Stack, Text } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';
import { SignInButtons } from './SignInButtons';

interface SignInLayoutProps {
  returnPath: string;
  /** Shown above the buttons. */
  banner?: ReactNode;
}

export function SignInLayout({ returnPath, banner }: SignInLayoutProps): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  return (
    <Screen bare width="narrow">
      <Stack align="center" gap={space.sm}>
        <Mark size={80} />
        <Text variant="brand" tone="primary" heading={1}>
          {BRAND.name}
        </Text>
        <Text variant="large" tone="muted" align="center">
          {t('common.tagline')}
        </Text>
      </Stack>
      {banner}
      <SignInButtons returnPath={returnPath} />
      <Stack gap={space.xs}>
        <Text tone="muted" align="center">
          {t('access.signIn.firstTime')}
        </Text>
        <Row justify="center" wrap>
          <Button
            label={t('access.signIn.language')}
            icon="globe"
            variant="text"
            compact
            onPress={() => navigate('Appearance')}
          />
          <Button
            label={t('access.signIn.privacy')}
            icon="shield"
            variant="text"
            compact
            onPress={() => navigate('Privacy')}
          />
        </Row>
      </Stack>
    </Screen>
  );
}
