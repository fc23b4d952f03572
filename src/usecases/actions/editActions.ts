import { moveItem, removeItem, updateItem } from '../../domain/lists';
import type { RecommendedAction } from '../../domain/recommendedAction';
import type { RecordTarget } from '../../domain/record';
import type { RecordDetail } from '../../domain/recordDetail';
import { createId } from '../../encryption/primitives';
import type { AppContext } from '../appContext';
import { changeRecord } from '../records/changeRecord';

export type ActionInput = Pick<RecommendedAction, 'text' | 'dueDate' | 'done'>;

type ActionKey = Pick<RecommendedAction, 'id' | 'recordId'>;

/** Appends an empty action and resolves to its id. */
export async function addAction(
  context: AppContext,
  target: RecordTarget,
): Promise<string> {
  const id = createId(context.services);
  await changeRecord(context, target, ({ actions }) => ({
    actions: [
      ...actions,
      {
        id,
        recordId: target.id,
        text: '',
        dueDate: null,
        done: false,
        position: actions.length,
      },
    ],
  }));
  return id;
}

export function updateAction(
  context: AppContext,
  { id, recordId }: ActionKey,
  changes: Partial<ActionInput>,
): Promise<RecordDetail> {
  return changeRecord(context, { id: recordId }, ({ actions }) => ({
    actions: updateItem<RecommendedAction>(actions, id, changes),
  }));
}

export function moveAction(
  context: AppContext,
  { id, recordId }: ActionKey,
  offset: number,
): Promise<RecordDetail> {
  return changeRecord(context, { id: recordId }, ({ actions }) => ({
    actions: moveItem(actions, id, offset),
  }));
}

export function deleteAction(
  context: AppContext,
  { id, recordId }: ActionKey,
): Promise<RecordDetail> {
  return changeRecord(context, { id: recordId }, ({ actions }) => ({
    actions: removeItem(actions, id),
  }));
}
