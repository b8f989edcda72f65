import {
  buildEventDeletion,
  buildSeriesDeletion,
  buildSeriesUpdate,
  listDeletionScopes,
  listUpdateScopes,
  type SeriesPosition,
  type SeriesScope,
} from '@weeklane/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useEditorExit, type EditorExit } from './useEditorExit';
import { useEventActions } from './useEventActions';
import { useEventForm, type EventForm } from './useEventForm';
import type { EditedOccurrence } from './useLastKnownOccurrence';

export interface ScopePrompt {
  action: 'update' | 'delete';
  scopes: SeriesScope[];
  onSelect: (scope: SeriesScope) => void;
  onClose: () => void;
}

interface EventEditor extends Pick<EditorExit, 'isClosing' | 'discardPrompt'> {
  form: EventForm;
  /** Set while a change to a series waits for the user to choose its scope. */
  scopePrompt: ScopePrompt | null;
  saveEvent: () => void;
  deleteEvent: () => void;
}

export function useEventEditor({ occurrence, position }: EditedOccurrence, isDeleted: boolean): EventEditor {
  const form = useEventForm(occurrence, occurrence.originalStart);
  const { isClosing, closeEditor, discardPrompt } = useEditorExit(form.hasChanges);
  const { createEvent, updateEvent, applyWithUndo } = useEventActions();
  const [splitEventId] = useState(useServices().createId);
  const [pendingAction, setPendingAction] = useState<ScopePrompt['action'] | null>(null);
  const deletionMessage = `“${occurrence.title}” deleted`;

  function finishAction(isApplied: boolean): void {
    setPendingAction(null);
    if (isApplied) {
      closeEditor();
    }
  }

  function requestScope(action: ScopePrompt['action']): void {
    Keyboard.dismiss();
    setPendingAction(action);
  }

  function updateSeries(seriesPosition: SeriesPosition, scope: SeriesScope): void {
    const update = buildSeriesUpdate(seriesPosition, form.changedFields, scope, splitEventId);
    finishAction(applyWithUndo(update, `“${form.fields.title}” changed`));
  }

  function deleteFromSeries(seriesPosition: SeriesPosition, scope: SeriesScope): void {
    finishAction(applyWithUndo(buildSeriesDeletion(seriesPosition, scope), deletionMessage));
  }

  function saveEvent(): void {
    if (!form.validateFields()) {
      return;
    }
    if (isDeleted) {
      finishAction(createEvent({ ...form.fields, recurrence: form.changedFields.recurrence ?? null }));
    } else if (position && form.hasChanges) {
      requestScope('update');
    } else {
      finishAction(updateEvent(occurrence.id, form.changedFields));
    }
  }

  function deleteEvent(): void {
    if (position) {
      requestScope('delete');
    } else {
      finishAction(applyWithUndo(buildEventDeletion(occurrence.id), deletionMessage));
    }
  }

  function getScopePrompt(): ScopePrompt | null {
    if (!position || !pendingAction || isDeleted) {
      return null;
    }
    const isUpdate = pendingAction === 'update';
    return {
      action: pendingAction,
      scopes: isUpdate ? listUpdateScopes(position, form.changedFields) : listDeletionScopes(position),
      onSelect: (scope) => (isUpdate ? updateSeries(position, scope) : deleteFromSeries(position, scope)),
      onClose: () => setPendingAction(null),
    };
  }

  return { form, isClosing, discardPrompt, scopePrompt: getScopePrompt(), saveEvent, deleteEvent };
}
