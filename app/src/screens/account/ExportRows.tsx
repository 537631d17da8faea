import { useMutation } from '@tanstack/react-query';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Scale from 'lucide-react-native/icons/scale';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { downloadExport } from '@/api/files';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useServices } from '@/context/ServicesContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFlushOutbox } from '@/hooks/useOutbox';
import { useTheme } from '@/theme';

const subjects = [
  { subject: 'entries', icon: ListChecks },
  { subject: 'settlements', icon: Scale },
] as const;

/** One row per CSV file, which downloads it and opens the share sheet. */
export function ExportRows(): ReactNode {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const { shareSheet } = useServices();
  const flushOutbox = useFlushOutbox();
  const getErrorMessage = useErrorMessage();
  const exportMutation = useMutation({
    mutationFn: async (subject: (typeof subjects)[number]['subject']) => {
      // The server writes the file, so it needs the queued entries first.
      await flushOutbox();
      const content = await downloadExport(subject);
      await shareSheet.shareFile({
        fileName: `evenkeep-${subject}.csv`,
        mimeType: 'text/csv',
        content,
      });
    },
  });

  return (
    <>
      <RowGroup>
        {subjects.map(({ subject, icon }) => {
          const isExporting = exportMutation.isPending && exportMutation.variables === subject;
          return (
            <Row
              key={subject}
              strong
              label={t(`export.${subject}`)}
              description={t(`export.${subject}Hint`)}
              leading={
                <IconTile tint="primaryTint">
                  <Icon icon={icon} color="primary" />
                </IconTile>
              }
              trailing={
                isExporting ? (
                  <ActivityIndicator aria-hidden color={colors.text} />
                ) : (
                  <Icon icon={Share} color="textSecondary" />
                )
              }
              aria-busy={isExporting}
              disabled={exportMutation.isPending}
              onPress={() => exportMutation.mutate(subject)}
            />
          );
        })}
      </RowGroup>
      {exportMutation.isError && (
        <Banner tone="error" message={getErrorMessage(exportMutation.error)} />
      )}
    </>
  );
}
