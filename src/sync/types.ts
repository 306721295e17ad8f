import type { ApiError } from '../api/errors';
import type {
  CheckItem,
  CreateCheckRecordApiArg,
  CreateCheckRecordApiResponse,
  CreateIncidentApiResponse,
  CreateIncidentBody,
  CreateMaintenanceJobApiResponse,
  CreateMaintenanceJobBody,
  ModuleKey,
  SkipTaskApiArg,
  SkipTaskApiResponse,
  SkipTasksApiArg,
  SkipTasksApiResponse,
  Task,
} from '../api/generatedApi';

// Draft and OutboxItem are stored on the phone. See FORMAT_VERSION before changing either.

export type TaskReference = Pick<Task, 'id' | 'moduleKey' | 'dueAt'>;

interface PayloadByKind {
  checkRecord: {
    body: CreateCheckRecordApiArg['body'];
    /** Undefined for an on-demand or extra record. */
    task?: Task;
    assetName?: string | null;
    /** The template items that `body` answers. */
    items?: CheckItem[];
  };
  skip: { body: SkipTaskApiArg['body']; task: Task };
  bulkSkip: { body: SkipTasksApiArg['body']; tasks: TaskReference[] };
  incident: { body: CreateIncidentBody };
  job: { body: CreateMaintenanceJobBody };
}

interface ResultByKind {
  checkRecord: CreateCheckRecordApiResponse;
  skip: SkipTaskApiResponse;
  bulkSkip: SkipTasksApiResponse;
  incident: CreateIncidentApiResponse;
  job: CreateMaintenanceJobApiResponse;
}

export type ItemKind = keyof PayloadByKind;

interface ItemSummary {
  parkId: string;
  moduleKey: ModuleKey;
  title: string;
  subtitle?: string;
}

/** What a form hands to the outbox. A `photoIds` array in `body` holds staged names. */
export type Submission<Kind extends ItemKind = ItemKind> = {
  [Key in Kind]: { kind: Key; body: { clientId: string } } & PayloadByKind[Key] & ItemSummary;
}[Kind];

export interface DeliveryState {
  clientId: string;
  status: 'waiting' | 'refused' | 'sent';
  /** Epoch milliseconds on the server's clock. */
  submittedAt: number;
  /** The offset from the server's clock that the form's times were based on. */
  clockOffsetMs: number;
  /** The file id of each photo uploaded so far, by staged name. */
  fileIds: Record<string, string>;
  /** True once a request may have reached the server unanswered. The item is then read-only. */
  isOutcomeUnknown: boolean;
  refusal?: ApiError;
  /** Epoch milliseconds on the device clock, for comparison with a query's `fetchedAt`. */
  acknowledgedAt?: number;
  /** How many staged photos were gone when the item was sent, until the user dismisses the note. */
  missingPhotoCount?: number;
}

export type OutboxItem<Kind extends ItemKind = ItemKind> = {
  [Key in Kind]: Submission<Key> & DeliveryState & { result?: ResultByKind[Key] };
}[Kind];

export interface DraftRoute {
  name: string;
  params?: object;
}

export interface Draft {
  /** Identifies the form, such as "incident". */
  key: string;
  /** The screen that reopens the form. */
  route: DraftRoute;
  /** The form's JSON values. Undefined until the user changes one. */
  values?: unknown;
  /** True while the form is mounted, so it stays true if the OS kills the app. */
  isOpen: boolean;
  /** Epoch milliseconds on the server's clock. */
  updatedAt: number;
}

/** What is stored for one `clientId`. An item keeps its draft, so that it can be corrected. */
export interface OutboxEntry {
  draft?: Draft;
  item?: OutboxItem;
}
