import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useHousehold } from '@/hooks/useAccount';
import { useActiveInvite } from '@/hooks/useActiveInvite';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { useEssentialCosts } from '@/hooks/useEssentialCosts';
import { useMembers } from '@/hooks/useMembers';
import { useSettingFormat } from '@/hooks/useSettingFormat';
import { useSettlementCount } from '@/hooks/useSettlements';

import { CurrencyRow } from './CurrencyRow';
import { SettingSwitch } from './SettingSwitch';
import { TimeZoneRow } from './TimeZoneRow';

/** The settings that both partners share. */
export function HouseholdSection(): ReactNode {
  const { t } = useTranslation(['settings', 'activity']);
  const { formatSchedule } = useSettingFormat();
  const { navigate } = useNavigation();
  const { formatShortAmount } = useAmountFormat();
  const household = useHousehold();
  const { splitEnabled } = household;
  const { partner } = useMembers();
  const costs = useEssentialCosts();
  const invite = useActiveInvite();
  const { data: settlementCount } = useSettlementCount();

  return (
    <Section label={t('sections.household')}>
      {!partner && (
        <RowGroup>
          <Row
            label={t('inviteCode')}
            value={invite?.code ?? t('inviteRenew')}
            onPress={() => navigate('Invite')}
          />
          <Row label={t('joinInstead')} onPress={() => navigate('Join')} />
        </RowGroup>
      )}
      <RowGroup>
        <SettingSwitch
          setting="splitEnabled"
          savedValue={splitEnabled}
          label={t('split')}
          description={splitEnabled ? undefined : t('splitOff')}
        />
        <Row
          label={t('schedule.label')}
          value={formatSchedule(household)}
          onPress={() => navigate('Schedule')}
        />
        <Row
          label={t('costs.label')}
          value={costs.map(({ monthlyAmount }) => formatShortAmount(monthlyAmount)).join(' · ')}
          onPress={() => navigate('EssentialCosts')}
        />
        <Row
          label={t('history')}
          value={settlementCount ? String(settlementCount) : undefined}
          onPress={() => navigate('History')}
        />
        <Row label={t('activity:label')} onPress={() => navigate('Activity')} />
        <CurrencyRow />
        <TimeZoneRow />
      </RowGroup>
    </Section>
  );
}
