import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { signIn } from '@/api/generated/api';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmailField, PasswordField } from '@/components/CredentialFields';
import { FormSubmit } from '@/components/FormSubmit';
import { Mascot } from '@/components/Mascot';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useRequestForm } from '@/hooks/useRequestForm';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

import { Wordmark } from './Wordmark';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation('auth');
  const isShortWindow = useIsShortWindow();
  const { SignInAccessory } = useServices();
  const { startSession, hasExpired } = useSession();
  const { email, password } = useFieldSchemas();
  const { control, submit, setFocus, getValues } = useRequestForm({
    schema: z.object({ email, password }),
    defaultValues: { email: '', password: '' },
    onSubmit: async (credentials) => startSession(await signIn(credentials)),
  });

  return (
    <Screen contentStyle={styles.content}>
      <View style={styles.brand}>
        <Mascot size={isShortWindow ? 124 : 204} />
        <Wordmark />
        <Text variant="quote" align="center" style={styles.tagline}>
          {t('signIn.tagline')}
        </Text>
      </View>
      {hasExpired && <Banner message={t('signIn.expired')} />}
      <EmailField control={control} name="email" onNext={() => setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submit}
        labelAccessory={
          <TextLink
            label={t('signIn.forgot')}
            onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
          />
        }
      />
      <FormSubmit control={control} label={t('signIn.submit')} onPress={submit} />
      <View style={styles.signUp}>
        <Text color="textSecondary">{t('signIn.newHere')}</Text>
        <Button
          label={t('signIn.createAccount')}
          variant="text"
          size="compact"
          onPress={() => navigation.navigate('CreateAccount')}
          style={styles.signUpButton}
        />
      </View>
      {SignInAccessory && <SignInAccessory />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  brand: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  tagline: { maxWidth: 240 },
  signUp: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -spacing.sm,
  },
  signUpButton: { paddingHorizontal: spacing.xs },
});
