import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type {
  Asset,
  ClosedPeriodSummary,
  MemberSummary,
  Task,
  TemplateSummary,
  TemplateVersion,
} from '../../api/generatedApi';

export interface ParkWorkCollections {
  /** In no order, and including those removed since the last snapshot. */
  tasks: Task[];
  versions: TemplateVersion[];
  templates: TemplateSummary[];
  assets: Asset[];
  members: MemberSummary[];
  closedPeriods: ClosedPeriodSummary[];
}

/** What the phone holds in order to work at one park offline. */
export interface ParkWork extends ParkWorkCollections {
  parkId: string;
  /** When the latest request started, in epoch milliseconds on the device clock. */
  fetchedAt: number;
  /** The server's time at that request. */
  syncedAt: string;
  /** The number of overdue tasks that are too old to be in `tasks`. */
  olderOverdueCount: number;
  /** Undefined if this copy is incomplete, so that the next request fetches a snapshot. */
  syncToken?: string;
  /** For each storage chunk, by key, a random id of the update that last changed it. */
  chunkRevisions?: Record<string, string | undefined>;
}

const initialState: Record<string, ParkWork> = {};

export const parkWorkSlice = createSlice({
  name: 'parkWork',
  initialState,
  reducers: {
    parkWorkReceived(state, { payload: work }: PayloadAction<ParkWork>) {
      // Immer does not traverse a frozen value, and this one holds thousands of tasks.
      state[work.parkId] = freeze(work);
    },
    parkWorkRemoved(state, { payload: parkId }: PayloadAction<string>) {
      delete state[parkId];
    },
  },
});

export const { parkWorkReceived, parkWorkRemoved } = parkWorkSlice.actions;
