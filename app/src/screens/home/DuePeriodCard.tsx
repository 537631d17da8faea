import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Period } from '@/api/generated/api.schemas';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useDateFormat } from '@/hooks/useDateFormat';

/** Leads to Settle for a period that has ended unsettled. */
export const DuePeriodCard = memo(function DuePeriodCard({
  period,
}: {
  period: Period;
}): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { formatPeriod } = useDateFormat();
  return (
    <RowGroup>
      <Row
        strong
        label={t('duePeriod.title')}
        description={t('duePeriod.description', { period: formatPeriod(period) })}
        leading={
          <IconTile>
            <Icon icon={Scale} />
          </IconTile>
        }
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Settle', params: { periodId: period.id } })
        }
      />
    </RowGroup>
  );
});
