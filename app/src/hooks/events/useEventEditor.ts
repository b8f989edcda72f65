import {
  buildEventDeletion,
  buildSeriesDeletion,
  buildSeriesUpdate,
  countLostExceptions,
  listDeletionScopes,
  listUpdateScopes,
  type EventFields,
  type SeriesPosition,
  type SeriesScope,
} from '@weeklane/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../services/formatting/formatCount';
import { quoteTitle } from '../../services/formatting/quoteTitle';
import { useEditorExit, type EditorExit } from './useEditorExit';
import { useEventActions } from './useEventActions';
import { useEventForm, type EventForm } from './useEventForm';
import type { EditedOccurrence } from './useLastKnownOccurrence';

export interface ScopePrompt {
  action: 'update' | 'delete';
  scopes: SeriesScope[];
  /** Returns what the user would lose with `scope` apart from the change itself, or null. */
  getWarning: (scope: SeriesScope) => string | null;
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

function getUpdateWarning(position: SeriesPosition, changes: Partial<EventFields>, scope: SeriesScope): string | null {
  if (changes.recurrence === null) {
    return `This event stays, and the ${scope === 'all' ? 'others' : 'later ones'} are removed.`;
  }
  const lostCount = countLostExceptions(position, changes, scope);
  return lostCount > 0
    ? `This resets ${formatCount(lostCount, 'event')} that you changed or deleted separately.`
    : null;
}

export function useEventEditor({ occurrence, position }: EditedOccurrence, isDeleted: boolean): EventEditor {
  const form = useEventForm(occurrence, occurrence.originalStart);
  const { isClosing, closeEditor, discardPrompt } = useEditorExit(form.hasChanges);
  const { createEvent, updateEvent, applyWithUndo } = useEventActions();
  const [splitEventId] = useState(useServices().createId);
  const [pendingAction, setPendingAction] = useState<ScopePrompt['action'] | null>(null);
  const deletionMessage = `${quoteTitle(occurrence.title)} deleted`;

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
    finishAction(applyWithUndo(update, `${quoteTitle(form.fields.title)} changed`));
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
      getWarning: (scope) => (isUpdate ? getUpdateWarning(position, form.changedFields, scope) : null),
      onSelect: (scope) => (isUpdate ? updateSeries(position, scope) : deleteFromSeries(position, scope)),
      onClose: () => setPendingAction(null),
    };
  }

  return { form, isClosing, discardPrompt, scopePrompt: getScopePrompt(), saveEvent, deleteEvent };
}
