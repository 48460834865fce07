import { type ApiRequest, callServer } from '../api/transport';
import { type Failure, ignoreFailure, isRefusal, toFailure } from '../failure';
import { noticeRaised } from '../slices/noticesSlice';
import type { QueueEntry } from '../slices/queueSlice';
import type { AppThunk } from '../store';
import { changeEntry, removeEntry } from './entries';
import { type CallKind, callKinds } from './kinds';

type AnyKind = CallKind<unknown, unknown>;
type Answer = { reply: unknown; refusal?: never } | { refusal: Failure };

/** Resolves once the server has had its last word, and rejects when it is worth asking again. */
function ask(request: ApiRequest, key: string): AppThunk<Promise<Answer>> {
  return async (dispatch) => {
    try {
      return { reply: await dispatch(callServer({ idempotencyKey: key, ...request }, 0)) };
    } catch (error) {
      const refusal = toFailure(error);
      if (isRefusal(refusal) || refusal.code === 'photo_missing') return { refusal };
      throw refusal;
    }
  };
}

function finish(entry: QueueEntry, kind: AnyKind): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const { photo } = kind.request(entry.payload);
    const removed = await dispatch(removeEntry(entry.id));
    if (removed && photo) await services.photos.remove(photo).catch(ignoreFailure);
  };
}

function refuse(entry: QueueEntry, kind: AnyKind, refusal: Failure): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const buildsOnIt = (other: QueueEntry): boolean =>
      other.lane === entry.lane && Boolean(callKinds.get(other.kind)?.handOver);
    const refused = kind.handOver ? getState().queue.entries.filter(buildsOnIt) : [entry];
    if (entry.label !== null) {
      dispatch(
        noticeRaised({
          lane: entry.lane,
          title: entry.subject ?? 'An update did not go through',
          reason: refusal.message,
          forSupport: Boolean(kind.handOver),
          refused: Object.fromEntries(refused.map(({ id, label }) => [id, label ?? ''])),
        }),
      );
    }
    if (kind.onRefused) dispatch(kind.onRefused(refusal, entry.payload));
    if (!kind.handOver) return dispatch(finish(entry, kind));
    // Last first: if the app dies midway, no later step is left to go on without the first.
    return Promise.all(
      refused.reverse().map((each) => dispatch(changeEntry({ ...each, refusedAs: refusal.code }))),
    );
  };
}

function handOver(request: ApiRequest, key: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { refusal } = await dispatch(ask(request, key));
    // A photo that is lost or unreadable must not cost the rider the rest of the report.
    if (refusal && request.photo) await dispatch(ask({ ...request, photo: null }, key));
  };
}

/** Moves an entry on: out of the queue, or to its hand-over. Rejects when it must wait. */
export function sendEntry(entry: QueueEntry, kind: AnyKind): AppThunk<Promise<unknown>> {
  return async (dispatch) => {
    const { id, payload, refusedAs } = entry;
    if (refusedAs && kind.handOver) {
      await dispatch(handOver(kind.handOver(payload, refusedAs), id));
      return dispatch(finish(entry, kind));
    }
    const answer = await dispatch(ask(kind.request(payload), id));
    if (answer.refusal) return dispatch(refuse(entry, kind, answer.refusal));
    if (kind.onSent) dispatch(kind.onSent(answer.reply, payload));
    return dispatch(finish(entry, kind));
  };
}
