import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useUser } from '@/hooks/useAccount';
import { languagePreferences, useLanguagePreference } from '@/i18n';
import { appearances, useAppearancePreference } from '@/theme';

import { ChoiceRow } from './ChoiceRow';
import { NotificationsRow } from './NotificationsRow';

/** The settings of this user and this phone. */
export function PersonalSection(): ReactNode {
  const { t } = useTranslation(['settings', 'account']);
  const { navigate } = useNavigation();
  const { displayName } = useUser();
  const { appearance, setAppearance } = useAppearancePreference();
  const { languagePreference, setLanguagePreference } = useLanguagePreference();

  return (
    <Section label={t('sections.you')}>
      <RowGroup>
        <Row label={t('name.label')} value={displayName} onPress={() => navigate('DisplayName')} />
        <NotificationsRow />
        <ChoiceRow
          label={t('appearance.label')}
          sheetTitle={t('appearance.title')}
          options={appearances.map((value) => ({ value, label: t(`appearance.${value}`) }))}
          value={appearance}
          onSelect={setAppearance}
        />
        <ChoiceRow
          label={t('language.label')}
          sheetTitle={t('language.title')}
          options={languagePreferences.map((value) => ({ value, label: t(`language.${value}`) }))}
          value={languagePreference}
          onSelect={setLanguagePreference}
        />
        <Row label={t('account:export.label')} onPress={() => navigate('Export')} />
      </RowGroup>
    </Section>
  );
}
