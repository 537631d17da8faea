import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Agreement } from '@/api/generated/api.schemas';
import { useAgreeMutation } from '@/hooks/useAgreements';
import { useErrorToast } from '@/hooks/useErrorToast';
import { spacing } from '@/theme';

import { Button } from './Button';
import { Columns } from './Columns';
import { IconButton } from './IconButton';
import { PromptCard } from './PromptCard';
import { useToast } from './Toast';
import { useAgreementDescriber } from './useAgreementDescriber';

interface AgreementCardProps {
  /** The partner's changes. The card shows one at a time, and nothing when there is none. */
  agreements: Agreement[];
}

/** Shows a partner's change as old → new, with "Change it" and "Agree". */
export function AgreementCard({ agreements }: AgreementCardProps): ReactNode {
  const { t } = useTranslation('agreements');
  const navigation = useNavigation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const describeAgreement = useAgreementDescriber();
  const agreeMutation = useAgreeMutation();
  const [selectedIndex, setSelectedIndex] = useState(0);

  const index = Math.min(selectedIndex, agreements.length - 1);
  const agreement = agreements[index];
  if (!agreement) return null;

  const { label, title, description } = describeAgreement(agreement);
  const hasSeveral = agreements.length > 1;

  function openEditor({ choreTypeId, costUserId }: Agreement): void {
    if (choreTypeId) navigation.navigate('ChoreEditor', { choreTypeId });
    if (costUserId) navigation.navigate('EssentialCostEditor', { userId: costUserId });
  }

  function acceptAgreement({ id }: Agreement): void {
    agreeMutation
      .mutateAsync({ id })
      .then(() => showToast({ message: t('agreed') }), showErrorToast);
  }

  return (
    <PromptCard
      label={
        hasSeveral ? t('position', { label, position: index + 1, total: agreements.length }) : label
      }
      title={title}
      description={description}
    >
      <View style={styles.actions}>
        <View style={styles.decisions}>
          <Columns>
            <Button
              label={t('change')}
              variant="outline"
              size="compact"
              style={styles.button}
              onPress={() => openEditor(agreement)}
            />
            <Button
              label={t('agree')}
              size="compact"
              style={styles.button}
              loading={agreeMutation.isPending}
              onPress={() => acceptAgreement(agreement)}
            />
          </Columns>
        </View>
        {hasSeveral && (
          <IconButton
            icon={ChevronRight}
            label={t('next')}
            style={styles.next}
            onPress={() => setSelectedIndex((index + 1) % agreements.length)}
          />
        )}
      </View>
    </PromptCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
  decisions: { flex: 1 },
  button: { paddingHorizontal: spacing.xs },
  next: { marginRight: -spacing.md },
});
