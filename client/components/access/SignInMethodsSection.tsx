import type { SignInMethod } from '@salver/core/api/routes/auth';
import { screenUrl } from '@salver/core/screens';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  IconButton,
  IconTile,
  makeStyles,
  Menu,
  MenuRow,
  radius,
  Section,
  Sheet,
  size,
  useAction,
  useConfirm,
  useTheme,
} from '@/components/ui';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { ProviderLogo } from './ProviderButton';
import { SignInButtons } from './SignInButtons';

export function SignInMethodsSection({ methods }: { methods: SignInMethod[] }): ReactNode {
  const t = useText();
  return (
    <Section title={t('access.account.methods')} hint={t('access.account.methodsHint')}>
      <Menu>
        {methods.map((method) => (
          <MethodRow key={method.id} method={method} isRemovable={methods.length > 1} />
        ))}
      </Menu>
      {/* The key closes the sheet once a method has been added. */}
      <AddMethodButton key={methods.length} />
    </Section>
  );
}

function AddMethodButton(): ReactNode {
  const t = useText();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('access.account.addMethod')}
        icon="plus"
        variant="tinted"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('access.account.addMethod')} narrow onClose={() => setIsOpen(false)}>
          <SignInButtons returnPath={screenUrl('Account')} />
        </Sheet>
      )}
    </>
  );
}

function MethodRow({
  method,
  isRemovable,
}: {
  method: SignInMethod;
  isRemovable: boolean;
}): ReactNode {
  const t = useText();
  const send = useSend();
  const confirm = useConfirm();
  const styles = useStyles();
  const { colors } = useTheme();
  const name = method.kind === 'email' ? t('access.account.emailMethod') : method.name;
  const remove = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('access.account.removeQuestion', { name }),
      message: t('access.account.removeMessage'),
      action: t('common.remove'),
      danger: true,
    });
    if (!isConfirmed) return;
    await send('DELETE /account/methods/:methodId', { params: { methodId: method.id } });
  });
  return (
    <MenuRow
      title={name}
      hint={method.email ?? undefined}
      leading={
        method.kind === 'email' ? (
          <IconTile name="mail" />
        ) : (
          <View style={styles.logoTile}>
            <ProviderLogo kind={method.kind} color={colors.text} />
          </View>
        )
      }
      trailing={
        isRemovable && (
          <IconButton
            icon="trash-2"
            label={t('access.account.removeMethod', { name })}
            variant="plain"
            onPress={remove.run}
          />
        )
      }
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  logoTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.touch,
    height: size.touch,
    borderRadius: radius.card,
    backgroundColor: colors.well,
  },
}));
