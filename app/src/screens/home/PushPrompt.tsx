import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { PromptCard } from '@/components/PromptCard';
import { useUser } from '@/hooks/useAccount';
import { useMembers } from '@/hooks/useMembers';
import { usePushPermission } from '@/hooks/usePushPermission';
import { usePreference } from '@/preferences/usePreference';

const promptStates = ['unanswered', 'answered'] as const;

/** Offers notifications once there is a partner to hear from, before the OS asks its question. */
export function PushPrompt(): ReactNode {
  const { t } = useTranslation('sync');
  const { partner } = useMembers();
  const { pushEnabled } = useUser();
  const { status, requestPermission } = usePushPermission();
  const [promptState, setPromptState] = usePreference('preference.pushPrompt', promptStates);
  const canAsk = status === 'undetermined' && promptState === 'unanswered';
  if (!partner || !pushEnabled || !canAsk) return null;

  return (
    <PromptCard label={t('push.promptLabel')} title={t('push.prompt', { name: partner.name })}>
      <Columns>
        <Button
          label={t('push.decline')}
          variant="outline"
          size="compact"
          onPress={() => setPromptState('answered')}
        />
        <Button
          label={t('push.allow')}
          size="compact"
          onPress={() => {
            setPromptState('answered');
            void requestPermission();
          }}
        />
      </Columns>
    </PromptCard>
  );
}
