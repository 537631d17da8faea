import { useCalendars, useLocales } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCreateHousehold } from '@/api/generated/api';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CurrencySheet } from '@/components/CurrencySheet';
import { Mascot } from '@/components/Mascot';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useSession } from '@/context/SessionContext';
import { useAccount, useSetHousehold, useUser } from '@/hooks/useAccount';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useLocale } from '@/i18n';
import { getCurrencyDigits } from '@/lib/amounts';
import { getCurrencyName, getDeviceCurrency } from '@/lib/currencies';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

/** For a user without a household: create one, or join the partner's. */
export function PairingScreen({ navigation }: RootScreenProps<'Pairing'>): ReactNode {
  const { t } = useTranslation(['pairing', 'settings', 'account']);
  const { languageTag } = useLocale();
  const isShortWindow = useIsShortWindow();
  const [deviceLocale] = useLocales();
  const [{ timeZone }] = useCalendars();
  const user = useUser();
  const { refetch: refetchAccount } = useAccount();
  const { signOut } = useSession();
  const getErrorMessage = useErrorMessage();
  const setHousehold = useSetHousehold();
  const [currency, setCurrency] = useState(() => getDeviceCurrency(deviceLocale));
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);
  const createMutation = useCreateHousehold({
    // After a lost response the household exists, and the account then leads on to it.
    mutation: { onSuccess: setHousehold, onError: () => void refetchAccount() },
  });

  function createHousehold(): void {
    const currencyDigits = getCurrencyDigits(currency);
    createMutation.mutate({ data: { currency, currencyDigits, timeZone: timeZone ?? 'UTC' } });
  }

  return (
    <Screen>
      <ScreenHeader
        label={t('start.label', { name: user.displayName })}
        title={t('start.title')}
        description={t('start.description')}
      />
      <View style={styles.mascot}>
        <Mascot size={isShortWindow ? 110 : 190} />
      </View>
      <Section label={t('start.createSection')}>
        <RowGroup>
          <Row
            label={t('settings:currency.label')}
            value={`${getCurrencyName(currency, languageTag)} · ${currency}`}
            onPress={() => setIsCurrencySheetOpen(true)}
          />
        </RowGroup>
        {createMutation.isError && (
          <Banner tone="error" message={getErrorMessage(createMutation.error)} />
        )}
        <Button
          label={t('start.create')}
          loading={createMutation.isPending}
          onPress={createHousehold}
        />
      </Section>
      <Section label={t('start.joinSection')}>
        <Button
          label={t('start.join')}
          variant="outline"
          onPress={() => navigation.navigate('Join')}
        />
      </Section>
      <View style={styles.account}>
        <Text variant="caption" align="center">
          {t('start.signedInAs', { email: user.email })}
        </Text>
        <View style={styles.accountActions}>
          <Button
            label={t('account:signOut.label')}
            variant="text"
            size="compact"
            onPress={signOut}
          />
          <Button
            label={t('account:delete.label')}
            variant="text"
            size="compact"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </View>
      </View>
      <CurrencySheet
        visible={isCurrencySheetOpen}
        value={currency}
        onSelect={setCurrency}
        onClose={() => setIsCurrencySheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  mascot: { flexGrow: 1, justifyContent: 'center' },
  account: { marginTop: spacing.sm, marginBottom: -spacing.md },
  accountActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
