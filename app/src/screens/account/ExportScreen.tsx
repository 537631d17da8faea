import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { ExportRows } from './ExportRows';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation('account');
  return (
    <Screen>
      <ScreenHeader
        label={t('export.label')}
        title={t('export.title')}
        description={t('export.description')}
      />
      <ExportRows />
    </Screen>
  );
}
