import { createStoreContext } from '../services/create-store-context';
import type { AccountTaskState } from './account-task-store';

export const { Context: AccountTaskContext, useSelector: useAccountTasks } =
  createStoreContext<AccountTaskState>('accountTasks');
