import type { SignInProvider } from '@salver/core/api/routes/auth';
import { useState, type ReactNode } from 'react';
import {
  Banner,
  Button,
  Divider,
  ReadView,
  Row,
  space,
  Stack,
  Text,
  useAction,
} from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { signInWithProvider } from '@/services/signIn/signInWithProvider';
import { EmailSignInSheet } from './EmailSignInSheet';
import { ProviderButton } from './ProviderButton';
import { useApplySignInResult } from './useApplySignInResult';

interface SignInButtonsProps {
  /** The path of the current screen, which reopens if the app restarts during the sign-in. */
  returnPath: string;
}

/** One button for each sign-in method of the server. With a session, a button adds its method. */
export function SignInButtons({ returnPath }: SignInButtonsProps): ReactNode {
  const t = useText();
  const services = useServices();
  const applyResult = useApplySignInResult();
  const read = useRead('GET /auth/methods');
  const [activeProviderId, setActiveProviderId] = useState<string>();
  const [isEmailOpen, setIsEmailOpen] = useState(false);
  const [otherMethodMessage, setOtherMethodMessage] = useState<string>();

  const signIn = useAction(async (provider: SignInProvider) => {
    setActiveProviderId(provider.id);
    await applyResult(await signInWithProvider(services, provider, returnPath));
  });

  return (
    <ReadView read={read}>
      {({ providers, email }) => (
        <Stack>
          {otherMethodMessage !== undefined && <Banner tone="red" message={otherMethodMessage} />}
          {providers.map((provider) => (
            <ProviderButton
              key={provider.id}
              provider={provider}
              busy={signIn.busy && provider.id === activeProviderId}
              onPress={() => signIn.run(provider)}
            />
          ))}
          {email && providers.length > 0 && (
            <Row gap={space.md}>
              <Stack grow>
                <Divider />
              </Stack>
              <Text tone="muted">{t('access.signIn.or')}</Text>
              <Stack grow>
                <Divider />
              </Stack>
            </Row>
          )}
          {email && (
            <Button
              label={t('access.signIn.withEmail')}
              icon="mail"
              onPress={() => setIsEmailOpen(true)}
            />
          )}
          {isEmailOpen && (
            <EmailSignInSheet
              onOtherMethod={setOtherMethodMessage}
              onClose={() => setIsEmailOpen(false)}
            />
          )}
        </Stack>
      )}
    </ReadView>
  );
}
