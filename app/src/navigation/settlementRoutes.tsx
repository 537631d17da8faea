import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { SettlementDetailScreen } from '@/screens/settlement/SettlementDetailScreen';
import { SettlementResultScreen } from '@/screens/settlement/SettlementResultScreen';

import { Stack } from './stack';

export type SettlementParamList = {
  SettlementResult: { settlementId: string };
  History: undefined;
  SettlementDetail: { settlementId: string };
};

export const settlementRoutes = (
  <Stack.Group>
    <Stack.Screen
      name="SettlementResult"
      component={SettlementResultScreen}
      options={{ headerShown: false }}
    />
    <Stack.Screen name="History" component={HistoryScreen} />
    <Stack.Screen name="SettlementDetail" component={SettlementDetailScreen} />
  </Stack.Group>
);
