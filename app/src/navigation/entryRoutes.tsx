import { AllEntriesScreen } from '@/screens/allEntries/AllEntriesScreen';
import { EntryDetailScreen } from '@/screens/entryDetail/EntryDetailScreen';
import { LogChoreScreen } from '@/screens/logChore/LogChoreScreen';

import { sheetScreenOptions, Stack } from './stack';

export type EntryParamList = {
  LogChore: undefined;
  EntryDetail: { entryId: string };
  AllEntries: undefined;
};

export const entryRoutes = (
  <Stack.Group>
    <Stack.Screen name="LogChore" component={LogChoreScreen} options={sheetScreenOptions} />
    <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
    <Stack.Screen name="AllEntries" component={AllEntriesScreen} />
  </Stack.Group>
);
