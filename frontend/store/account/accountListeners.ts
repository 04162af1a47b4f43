import { isSyncTrigger } from '@/store/lifecycleSlice';
import type { StartListening } from '@/store/types';
import { customerDataDeleted } from './accountActions';
import { switchBirthDateAccount, syncBirthDate } from './birthDateThunks';
import { resetBackupStatus, resetStockAlerts } from './dataDeletionThunks';
import { isAccountChange } from './sessionSlice';

export function registerAccountListeners(startListening: StartListening): void {
  startListening({
    matcher: isSyncTrigger,
    effect: (_action, { dispatch }) => dispatch(syncBirthDate()),
  });
  startListening({
    matcher: isAccountChange,
    effect: (_action, { dispatch }) => dispatch(switchBirthDateAccount()),
  });
  startListening({
    actionCreator: customerDataDeleted,
    effect: async ({ payload }, { dispatch }) => {
      await Promise.all([
        dispatch(resetStockAlerts()),
        dispatch(resetBackupStatus(payload.customerId)),
      ]);
    },
  });
}
