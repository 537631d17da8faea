import { useQueryClient } from '@tanstack/react-query';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { invalidateQueriesFor } from '@/api/invalidation';
import { AgreementCard } from '@/components/AgreementCard';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { useAgreements } from '@/hooks/useAgreements';
import { useChoreTypes } from '@/hooks/useChoreTypes';
import { useMembers } from '@/hooks/useMembers';
import type { TabScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

import { ArchivedChores } from './ArchivedChores';
import { ChoreList } from './ChoreList';

/** The household's chore types in their shared order, under any change that waits for this user. */
export function ChoresScreen({ navigation }: TabScreenProps<'Chores'>): ReactNode {
  const { t } = useTranslation(['chores', 'activity']);
  const queryClient = useQueryClient();
  const choreTypesQuery = useChoreTypes();
  const { toReview } = useAgreements();
  const { partner } = useMembers();
  const choreTypes = choreTypesQuery.data ?? [];

  function openEditor(choreTypeId?: string): void {
    navigation.navigate('ChoreEditor', { choreTypeId });
  }

  const header = (
    <View style={styles.header}>
      <ScreenHeader
        label={t('label')}
        title={t(partner ? 'title' : 'titleAlone')}
        accessory={
          <IconButton icon={Plus} label={t('add')} variant="filled" onPress={() => openEditor()} />
        }
      />
      <OfflineBanner />
      <AgreementCard agreements={toReview} />
    </View>
  );

  const placeholder = (
    <QueryState query={choreTypesQuery} skeleton={<Skeleton height={316} />}>
      {() => (
        <EmptyState
          message={t('empty')}
          action={{ label: t('add'), icon: Plus, onPress: () => openEditor() }}
        />
      )}
    </QueryState>
  );

  const footer = choreTypesQuery.data && (
    <View style={styles.footer}>
      <ArchivedChores choreTypes={choreTypes.filter(({ archived }) => archived)} />
      <RowGroup>
        <Row
          strong
          label={t('activity:label')}
          description={t('activityDescription')}
          leading={
            <IconTile>
              <Icon icon={History} />
            </IconTile>
          }
          onPress={() => navigation.navigate('Activity')}
        />
      </RowGroup>
    </View>
  );

  return (
    <Screen scrollable={false}>
      <ChoreList
        choreTypes={choreTypes.filter(({ archived }) => !archived)}
        header={header}
        placeholder={placeholder}
        footer={footer}
        onOpen={openEditor}
        onRefresh={() => invalidateQueriesFor(queryClient, 'chore_types_changed')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
});
