import { isSyncTrigger, selectStartupStatus } from '@/store/lifecycleSlice';
import { settingsChanged } from '@/store/settingsSlice';
import type { StartListening } from '@/store/types';
import { customerDataDeleted } from './accountActions';
import { recordBirthDateEdit, switchBirthDateAccount, syncBirthDate } from './birthDateThunks';
import { resetBackupStatus, resetStockAlerts } from './dataDeletionThunks';
import { isAccountChange } from './sessionSlice';

export function registerAccountListeners(startListening: StartListening): void {
  startListening({
    actionCreator: settingsChanged,
    effect: async (action, { dispatch, getState }) => {
      const { birthDate } = action.payload;
      // Start-up loads the stored settings with this action, and the sync marks its own with `meta`.
      const isUserEdit = selectStartupStatus(getState()) === 'ready' && !('meta' in action);
      if (isUserEdit && birthDate !== undefined) await dispatch(recordBirthDateEdit(birthDate));
    },
  });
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
