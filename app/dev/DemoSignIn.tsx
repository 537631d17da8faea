import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { signIn } from '@/api/generated/api';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { Section } from '@/components/Section';
import { useSession } from '@/context/SessionContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';

const demoPassword = 'evenkeep-demo';
const demoUsers = [
  { name: 'Mia', email: 'mia@example.com' },
  { name: 'Ken', email: 'ken@example.com' },
];

/** One-tap sign-in for the two partners of the dev server's demo household. */
export function DemoSignIn(): ReactNode {
  const { startSession } = useSession();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: async (email: string) =>
      startSession(await signIn({ email, password: demoPassword })),
  });

  return (
    <Section label="Demo household">
      <Columns>
        {demoUsers.map(({ name, email }) => (
          <Button
            key={email}
            label={`Try as ${name}`}
            variant="outline"
            size="compact"
            loading={isPending && variables === email}
            onPress={() => !isPending && mutate(email)}
          />
        ))}
      </Columns>
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
    </Section>
  );
}
