import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ChoreType } from '@/api/generated/api.schemas';
import { Button } from '@/components/Button';
import { ChoreIcon } from '@/components/ChoreIcon';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { useRestoreChoreTypeMutation } from '@/hooks/useChoreTypeMutations';
import { useErrorToast } from '@/hooks/useErrorToast';
import { sizes, spacing } from '@/theme';

function ArchivedChoreRow({ choreType }: { choreType: ChoreType }): ReactNode {
  const { t } = useTranslation('chores');
  const { formatAmount } = useAmountFormat();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const restoreMutation = useRestoreChoreTypeMutation();
  const { id, name, icon, unitValue } = choreType;

  function restoreChoreType(): void {
    restoreMutation
      .mutateAsync({ id })
      .then(() => showToast({ message: t('archived.restored', { name }) }), showErrorToast);
  }

  return (
    <Row
      strong
      label={name}
      labelColor="textSecondary"
      description={formatAmount(unitValue)}
      leading={
        <IconTile tint="background">
          <ChoreIcon name={icon} color="textSecondary" />
        </IconTile>
      }
      trailing={
        <Button
          label={t('archived.restore')}
          aria-label={t('archived.restoreLabel', { name })}
          variant="text"
          size="compact"
          loading={restoreMutation.isPending}
          onPress={restoreChoreType}
          style={styles.restore}
        />
      }
    />
  );
}

/** The archived chore types behind a disclosure, each with Restore. Nothing when there is none. */
export function ArchivedChores({ choreTypes }: { choreTypes: ChoreType[] }): ReactNode {
  const { t } = useTranslation('chores');
  const [isExpanded, setIsExpanded] = useState(false);
  if (choreTypes.length === 0) return null;

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.disclosure}
      >
        <Text variant="label">{t('archived.heading', { total: choreTypes.length })}</Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
      </Touchable>
      {isExpanded && (
        <RowGroup style={styles.group}>
          {choreTypes.map((choreType) => (
            <ArchivedChoreRow key={choreType.id} choreType={choreType} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  disclosure: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  group: { marginBottom: spacing.sm },
  restore: { marginRight: -spacing.md, marginVertical: -2 },
});
