import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRenewInvite } from '@/api/generated/api';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { HeroCard } from '@/components/HeroCard';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { useServices } from '@/context/ServicesContext';
import { useHousehold, useSetHousehold } from '@/hooks/useAccount';
import { useActiveInvite } from '@/hooks/useActiveInvite';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useErrorToast } from '@/hooks/useErrorToast';
import { createInviteLink } from '@/navigation/linking';
import { fonts, spacing } from '@/theme';

/** The code with its expiry, Copy and Share; or, when none is valid, the button that makes one. */
export function InviteCode(): ReactNode {
  const { t } = useTranslation(['pairing', 'common']);
  const { shareSheet } = useServices();
  const { formatTime } = useDateFormat();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const household = useHousehold();
  const setHousehold = useSetHousehold();
  const invite = useActiveInvite();
  const renewMutation = useRenewInvite({
    mutation: {
      onSuccess: (renewedHousehold) => {
        setHousehold(renewedHousehold);
        showToast({ message: t('invite.renewed') });
      },
      onError: showErrorToast,
    },
  });

  if (!invite) {
    return (
      <HeroCard style={styles.card}>
        <Text variant="label" align="center">
          {t('invite.code')}
        </Text>
        <Text variant="title" align="center">
          {t(household.inviteCode ? 'invite.expired' : 'invite.missing')}
        </Text>
        <Button
          label={t('invite.renew')}
          loading={renewMutation.isPending}
          onPress={() => renewMutation.mutate()}
        />
      </HeroCard>
    );
  }

  const { code, expiresAt, expiresToday } = invite;

  async function copyCode(): Promise<void> {
    await setStringAsync(code);
    showToast({ message: t('invite.copied') });
  }

  function shareCode(): Promise<void> {
    return shareSheet.shareText(t('invite.shareMessage', { code, link: createInviteLink(code) }));
  }

  return (
    <>
      <HeroCard style={styles.card}>
        <Text variant="label" align="center">
          {t('invite.code')}
        </Text>
        <Text
          selectable
          variant="heroAmount"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          // Spaces make a screen reader spell the code out.
          accessibilityHint={[...code].join(' ')}
          style={styles.code}
        >
          {code}
        </Text>
        <Text variant="caption" align="center">
          {t(expiresToday ? 'invite.validUntilToday' : 'invite.validUntilTomorrow', {
            time: formatTime(expiresAt),
          })}
        </Text>
        <IconButton
          icon={RefreshCw}
          label={t('invite.renew')}
          color="textSecondary"
          disabled={renewMutation.isPending}
          onPress={() => renewMutation.mutate()}
          style={styles.renew}
        />
      </HeroCard>
      <Columns>
        <Button
          label={t('invite.copy')}
          icon={Copy}
          variant="outline"
          onPress={() => copyCode().catch(showErrorToast)}
        />
        <Button
          label={t('common:share')}
          icon={Share}
          onPress={() => shareCode().catch(showErrorToast)}
        />
      </Columns>
      <Text variant="caption" align="center">
        {t('invite.wait')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.screen },
  code: { fontFamily: fonts.mono, lineHeight: 50, letterSpacing: 9, paddingLeft: 9 },
  renew: { position: 'absolute', top: 6, right: 6 },
});
