import { getServerNow } from '../store/selectors';
import type { AppStore } from '../store/store';
import { createClientId } from './clientId';
import { closeDraft, findDraftId, reportDraftFailure, updateDraft } from './drafts';
import { submitItem } from './outboxActions';
import type { Draft, DraftRoute, OutboxItem, Submission } from './types';

export interface DraftController<Values> {
  clientId: string;
  /** The stored values, or undefined for a new form. */
  initialValues: Values | undefined;
  /** The refused item that this form corrects. */
  correctedItem: OutboxItem | undefined;
  /** Records the values of an untouched form, which are stored only if it is submitted. */
  setDefaults(values: Values): void;
  /** Stores `values` at once. Changes made during a write are coalesced into the next one. */
  save(values: Values): void;
  /** Queues `submission` and resolves after the storage write. Later calls queue nothing. */
  submit(submission: Submission): Promise<void>;
  /** Deletes the draft. A refused item that was being corrected is kept. */
  discard(): Promise<void>;
  /** Marks the form as open, so that it reopens if the OS kills the app. */
  open(): void;
  close(): void;
}

/** Resumes the draft for `key` or `route`, or starts one with a new `clientId`. */
export function createDraftController<Values>(
  { dispatch, getState }: AppStore,
  key: string,
  route: DraftRoute,
): DraftController<Values> {
  const clientId = findDraftId(getState(), key, route) ?? createClientId();
  const storedDraft: Draft | undefined = getState().outbox.drafts[clientId];
  const correctedItem: OutboxItem | undefined = getState().outbox.items[clientId];
  let hasValues = storedDraft?.values !== undefined;
  let valuesJson: string | undefined = JSON.stringify(storedDraft?.values);
  let isWriteQueued = false;
  let isFinished = false;
  let pendingSubmit: Promise<void> | undefined;

  function buildDraft(isOpen: boolean): Draft {
    return {
      key: storedDraft?.key ?? key,
      route: storedDraft?.route ?? { name: route.name, params: route.params },
      values: hasValues && valuesJson ? JSON.parse(valuesJson) : undefined,
      isOpen,
      updatedAt: getServerNow(getState()).getTime(),
    };
  }

  function queueWrite() {
    if (isWriteQueued || isFinished) {
      return;
    }
    isWriteQueued = true;
    const write = updateDraft(clientId, () => {
      isWriteQueued = false;
      return buildDraft(true);
    });
    dispatch(write).catch(() => dispatch(reportDraftFailure(clientId)));
  }

  async function submitOnce(submission: Submission) {
    hasValues = true;
    try {
      await dispatch(submitItem(submission, buildDraft(false)));
      isFinished = true;
    } catch (error) {
      pendingSubmit = undefined;
      throw error;
    }
  }

  return {
    clientId,
    initialValues: buildDraft(false).values as Values | undefined,
    correctedItem,
    setDefaults(values) {
      valuesJson ??= JSON.stringify(values);
    },
    save(values) {
      const nextJson = JSON.stringify(values);
      if (nextJson !== valuesJson) {
        valuesJson = nextJson;
        hasValues = true;
        queueWrite();
      }
    },
    submit: submission => (pendingSubmit ??= submitOnce(submission)),
    async discard() {
      isFinished = true;
      await dispatch(correctedItem ? closeDraft(clientId) : updateDraft(clientId, () => undefined));
    },
    open: queueWrite,
    close() {
      if (!isFinished) {
        dispatch(closeDraft(clientId));
      }
    },
  };
}
