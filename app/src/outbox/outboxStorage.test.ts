import AsyncStorage from '@react-native-async-storage/async-storage';

import { MIA_ID } from '../../dev/memory-api';
import version1Outbox from './fixtures/outbox-v1.json';
import { readOutboxState } from './outboxStorage';

// Phones hold this format. If a contract change fails this test, add a migration; keep the fixture.
it('opens a version 1 outbox whole', async () => {
  await AsyncStorage.setItem(`evenkeep.outbox.${MIA_ID}`, JSON.stringify(version1Outbox));

  const { writes, notices } = version1Outbox;
  expect(await readOutboxState(MIA_ID)).toMatchObject({ writes, notices });
});
