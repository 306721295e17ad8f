import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft, OutboxEntry, OutboxItem } from '../../sync/types';

export interface UploadProgress {
  photoIndex: number;
  photoCount: number;
  /** Of the current photo, from 0 to 1. */
  fraction: number;
}

interface RetryState {
  failureCount: number;
  isBackingOff: boolean;
}

/** Every record is keyed by `clientId`. Only `items` and `drafts` mirror storage. */
interface OutboxState {
  items: Record<string, OutboxItem>;
  drafts: Record<string, Draft>;
  retries: Record<string, RetryState>;
  activeSend?: { clientId: string; upload?: UploadProgress };
  /** The `clientId` of a draft whose latest values could not be stored. */
  unsavedDraftId?: string;
  hasUnreadableEntries: boolean;
  /** True when the server answered although the network monitor reports no connection. */
  hasProbeSucceeded: boolean;
  /** True once items have waited for longer than a normal send takes. */
  hasBacklog: boolean;
}

const initialState: OutboxState = {
  items: {},
  drafts: {},
  retries: {},
  hasUnreadableEntries: false,
  hasProbeSucceeded: false,
  hasBacklog: false,
};

function setOrDelete<Value>(record: Record<string, Value>, key: string, value: Value | undefined) {
  if (value) {
    record[key] = value;
  } else {
    delete record[key];
  }
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    entriesChanged(state, action: PayloadAction<Record<string, OutboxEntry>>) {
      for (const [clientId, { draft, item }] of Object.entries(action.payload)) {
        setOrDelete(state.drafts, clientId, draft);
        setOrDelete(state.items, clientId, item);
        if (state.unsavedDraftId === clientId) {
          state.unsavedDraftId = undefined;
        }
      }
    },
    storageRead(state, action: PayloadAction<{ hasUnreadableEntries: boolean }>) {
      state.hasUnreadableEntries = action.payload.hasUnreadableEntries;
    },
    draftSaveFailed(state, action: PayloadAction<string>) {
      state.unsavedDraftId = action.payload;
    },
    sendStarted(state, { payload: clientId }: PayloadAction<string>) {
      state.activeSend = { clientId };
    },
    uploadProgressed(state, action: PayloadAction<UploadProgress>) {
      if (state.activeSend) {
        state.activeSend.upload = action.payload;
      }
    },
    /** The payload has status "sent", the body as it was posted, and the server's `result`. */
    itemAcknowledged(state, { payload: item }: PayloadAction<OutboxItem>) {
      state.items[item.clientId] = item;
      delete state.drafts[item.clientId];
    },
    sendAnswered(state, { payload: clientId }: PayloadAction<string>) {
      state.activeSend = undefined;
      delete state.retries[clientId];
    },
    sendFailed(state, action: PayloadAction<{ clientId: string; failureCount: number }>) {
      const { clientId, failureCount } = action.payload;
      state.activeSend = undefined;
      state.hasProbeSucceeded = false;
      state.retries[clientId] = { failureCount, isBackingOff: true };
    },
    backoffElapsed(state, { payload: clientId }: PayloadAction<string>) {
      const retry = state.retries[clientId];
      if (retry) {
        retry.isBackingOff = false;
      }
    },
    backoffsReset(state) {
      for (const retry of Object.values(state.retries)) {
        retry.isBackingOff = false;
      }
    },
    probeFinished(state, action: PayloadAction<boolean>) {
      state.hasProbeSucceeded = action.payload;
    },
    backlogChanged(state, action: PayloadAction<boolean>) {
      state.hasBacklog = action.payload;
    },
  },
});

export const {
  entriesChanged,
  storageRead,
  draftSaveFailed,
  sendStarted,
  uploadProgressed,
  itemAcknowledged,
  sendAnswered,
  sendFailed,
  backoffElapsed,
  backoffsReset,
  probeFinished,
  backlogChanged,
} = outboxSlice.actions;
