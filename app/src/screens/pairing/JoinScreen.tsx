import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { useJoinHousehold } from '@/api/generated/api';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState } from '@/components/EmptyState';
import { FormField } from '@/components/FormField';
import { FormSubmit } from '@/components/FormSubmit';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { useAccount, useSetHousehold } from '@/hooks/useAccount';
import { useRequestForm } from '@/hooks/useRequestForm';
import { normalizeCode } from '@/lib/codes';
import type { RootScreenProps } from '@/navigation/types';
import { DepartureSummary } from '@/screens/account/DepartureSummary';
import { fonts } from '@/theme';

/** Takes an invite code. A lone member's own household is deleted by joining, after a warning. */
export function JoinScreen({ navigation, route }: RootScreenProps<'Join'>): ReactNode {
  const { t } = useTranslation('pairing');
  const { data: account, refetch: refetchAccount } = useAccount();
  const memberCount = account?.household?.members.length ?? 0;
  const leaveCurrentHousehold = memberCount === 1;
  const setHousehold = useSetHousehold();
  const joinMutation = useJoinHousehold({
    // After a lost response the user has joined, and the account then leads on to Home.
    mutation: { onSuccess: setHousehold, onError: () => void refetchAccount() },
  });
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, submit, handleSubmit } = useRequestForm({
    schema: z.object({
      inviteCode: z
        .string()
        .overwrite(normalizeCode)
        .regex(/^[A-Z0-9]{6}$/, t('join.invalid')),
    }),
    defaultValues: { inviteCode: route.params?.inviteCode ?? '' },
    fieldsByCode: {
      invite_not_found: 'inviteCode',
      invite_expired: 'inviteCode',
      invite_own: 'inviteCode',
      household_full: 'inviteCode',
    },
    onSubmit: ({ inviteCode }) =>
      joinMutation.mutateAsync({ data: { inviteCode, leaveCurrentHousehold } }),
  });
  const requestJoin = leaveCurrentHousehold ? handleSubmit(() => setIsConfirming(true)) : submit;

  if (memberCount === 2) {
    return (
      <Screen>
        <EmptyState
          message={t('join.alreadyPaired')}
          description={t('join.alreadyPairedHint')}
          action={{
            label: t('invite.goHome'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader label={t('join.label')} title={t('join.title')} description={t('join.hint')} />
      <FormField
        control={control}
        name="inviteCode"
        label={t('invite.code')}
        autoFocus={!leaveCurrentHousehold}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="join"
        onSubmitEditing={() => requestJoin()}
        maxFontSizeMultiplier={1.2}
        style={styles.code}
      />
      <FormSubmit control={control} label={t('join.submit')} onPress={() => requestJoin()} />
      {leaveCurrentHousehold && (
        <Section label={t('join.leftBehind')}>
          <DepartureSummary reason="leave" />
        </Section>
      )}
      <ConfirmSheet
        visible={isConfirming}
        title={t('join.confirmTitle')}
        message={t('join.confirmMessage')}
        confirmLabel={t('join.confirm')}
        destructive
        onConfirm={() => {
          setIsConfirming(false);
          void submit();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 72,
    fontFamily: fonts.mono,
    fontSize: 30,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
