import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useUser } from '@/hooks/useAccount';

import { SignOutRow } from './SignOutRow';

/** The credentials, and signing out, leaving and deleting the account. */
export function AccountSection(): ReactNode {
  const { t } = useTranslation(['account', 'settings']);
  const { navigate } = useNavigation();
  const { email } = useUser();

  return (
    <Section label={t('settings:sections.account')}>
      <RowGroup>
        <Row label={t('email.label')} value={email} onPress={() => navigate('ChangeEmail')} />
        <Row label={t('password.label')} onPress={() => navigate('ChangePassword')} />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
        <Row
          label={t('leave.label')}
          labelColor="error"
          onPress={() => navigate('LeaveHousehold')}
        />
        <Row
          label={t('delete.label')}
          labelColor="error"
          onPress={() => navigate('DeleteAccount')}
        />
      </RowGroup>
    </Section>
  );
}
