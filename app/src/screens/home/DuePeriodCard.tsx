import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Period } from '@/api/generated/api.schemas';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useDateFormat } from '@/hooks/useDateFormat';
import { createThemedStyles, radii, spacing } from '@/theme';

/** Leads to Settle for a period that has ended unsettled. */
export function DuePeriodCard({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatPeriod } = useDateFormat();
  return (
    <Row
      strong
      label={t('duePeriod.title')}
      description={t('duePeriod.description', { period: formatPeriod(period) })}
      leading={<Icon icon={Scale} color="primary" size={24} />}
      style={styles.card}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Settle', params: { periodId: period.id } })
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingHorizontal: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
}));
