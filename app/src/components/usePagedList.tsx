import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type FlatListProps } from 'react-native';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { spacing, useTheme } from '@/theme';

import { Banner } from './Banner';
import { useRefreshControl } from './useRefreshControl';

type PagedListProps = Pick<FlatListProps<unknown>, 'refreshControl'> & {
  onEndReached: () => void;
  ListFooterComponent: ReactElement;
};

/** Returns the list props that refresh on a pull, load the next page at the end, and offer Retry. */
export function usePagedList(query: UseInfiniteQueryResult): PagedListProps {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const { hasNextPage, isFetchingNextPage, isFetchNextPageError, error } = query;

  function loadNextPage(): void {
    if (hasNextPage && !isFetchingNextPage) void query.fetchNextPage();
  }

  return {
    refreshControl: useRefreshControl(query.refetch),
    // The error banner changes the list's length, which would trigger an endless retry.
    onEndReached: () => !isFetchNextPageError && loadNextPage(),
    ListFooterComponent: (
      <View style={styles.footer}>
        {isFetchingNextPage && (
          <View accessible role="progressbar" aria-label={t('loading')}>
            <ActivityIndicator aria-hidden color={colors.textSecondary} />
          </View>
        )}
        {isFetchNextPageError && !isFetchingNextPage && (
          <Banner
            tone="error"
            message={getErrorMessage(error)}
            action={{ label: t('retry'), onPress: loadNextPage }}
          />
        )}
      </View>
    ),
  };
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
