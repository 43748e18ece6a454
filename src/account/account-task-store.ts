import { createStore, type StoreApi } from 'zustand';

import { logError } from '../logging/logger';
import { SignInRequiredError } from './account-client';

export interface AccountTask {
  name: 'backup' | 'restore' | 'deletion';
  /** Is called again if it throws `SignInRequiredError` and the user signs in, to any account. */
  runOperation: () => Promise<void>;
  onError: (error: unknown) => void;
}

export interface AccountTaskState {
  runningTaskName: AccountTask['name'] | null;
  isSignInOpen: boolean;
  /** Ignores `task` while another one runs, so that a backup and a restore never interleave. */
  runTask: (task: AccountTask) => Promise<void>;
  openSignIn: () => void;
  cancelSignIn: () => void;
  /** Resumes the task that required the sign-in, if any. */
  completeSignIn: () => void;
}

export function createAccountTaskStore(): StoreApi<AccountTaskState> {
  let suspendedTask: AccountTask | null = null;

  return createStore<AccountTaskState>((set, get) => {
    function openSignIn(): void {
      set({ isSignInOpen: true });
    }

    function closeSignIn(): void {
      suspendedTask = null;
      set({ isSignInOpen: false });
    }

    async function runTask(task: AccountTask): Promise<void> {
      if (get().runningTaskName !== null) {
        return;
      }
      set({ runningTaskName: task.name });
      try {
        await task.runOperation();
      } catch (error) {
        if (error instanceof SignInRequiredError) {
          suspendedTask = task;
          openSignIn();
        } else {
          logError(error);
          task.onError(error);
        }
      } finally {
        set({ runningTaskName: null });
      }
    }

    return {
      runningTaskName: null,
      isSignInOpen: false,
      runTask,
      openSignIn,
      cancelSignIn: closeSignIn,
      completeSignIn: () => {
        const task = suspendedTask;
        closeSignIn();
        if (task) {
          runTask(task);
        }
      },
    };
  });
}
