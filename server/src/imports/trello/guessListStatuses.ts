import { foldText, type TaskStatus } from '@weeklane/domain';

/** A board with more lists than this is usually organized by topic or by day, so order says nothing about status. */
const MAX_WORKFLOW_LIST_COUNT = 6;

/** `words` match whole words. `substrings` match anywhere, for scripts without spaces. Both are `|` alternatives. */
function createNamePattern(words: string[], substrings: string): RegExp {
  return new RegExp(`(?<!\\p{L})(?:${foldText(words.join('|'))})(?!\\p{L})|${foldText(substrings)}`, 'u');
}

/** The first match wins, so "Not done" is `todo`, "Ready for QA" is `review` and "Done this week" is `done`. */
const NAME_RULES: { status: TaskStatus; pattern: RegExp }[] = [
  {
    status: 'todo',
    pattern: createNamePattern(
      [
        '(?:not|not yet|to be|to get) (?:done|started|completed?|finished)',
        'ready (?:for|to) (?:work|start|dev|development)|pick.?up',
      ],
      '未完|未着手',
    ),
  },
  {
    status: 'done',
    pattern: createNamePattern(
      [
        'done|completed?|finished|closed|shipped|released|deployed|published|delivered|resolved|archived?',
        'erledigt|fertig|abgeschlossen|terminée?s?|fait|fini|hech[oa]s?|terminad[oa]s?|finalizad[oa]s?',
        'feito|concluíd[oa]s?|fatto|completat[oaie]|klaar|gedaan|zrobione|готово|сделано|выполнено',
      ],
      '完了|完成|クローズ|완료',
    ),
  },
  {
    status: 'review',
    pattern: createNamePattern(
      [
        'review|reviewing|qa|uat|test|testing|verify|verification|approval|sign.?off|staging|merge',
        'prüfung|abnahme|à valider|à tester|revisión|pruebas|revisão|testes?|revisione|проверк[аеи]|ревью',
      ],
      'レビュー|確認|审核|審核|测试|검토',
    ),
  },
  {
    status: 'in_progress',
    pattern: createNamePattern(
      [
        'doing|progress|in process|wip|started|working|ongoing|active|current|in dev|development|blocked|waiting',
        'in arbeit|in bearbeitung|en cours|en curso|en proceso|en progreso|haciendo|fazendo|em andamento',
        'in corso|bezig|w trakcie|в работе|в процессе',
      ],
      '作業中|進行中|进行中|진행',
    ),
  },
  {
    status: 'todo',
    pattern: createNamePattern(
      [
        'to.?dos?|backlog|ideas?|inbox|icebox|next|later|someday|planned|on hold|resources|references?|notes|templates?',
        'zu erledigen|offen|à faire|por hacer|pendientes?|a fazer|da fare|te doen|do zrobienia|сделать',
      ],
      'やること|待办|待辦|할 일',
    ),
  },
];

function guessStatusByName(listName: string): TaskStatus | undefined {
  const foldedName = foldText(listName);
  return NAME_RULES.find(({ pattern }) => pattern.test(foldedName))?.status;
}

function guessStatusByOrder(namedStatuses: (TaskStatus | undefined)[], index: number): TaskStatus {
  const previousStatus = namedStatuses.slice(0, index).findLast(Boolean);
  const nextStatus = namedStatuses.slice(index + 1).find(Boolean);
  const isAfterDone = namedStatuses.slice(0, index).includes('done');
  const isTopicList = !nextStatus && namedStatuses.length > MAX_WORKFLOW_LIST_COUNT;

  if (index === 0 || isAfterDone || isTopicList || nextStatus === 'todo') {
    return 'todo';
  }
  if (nextStatus === 'in_progress') {
    return previousStatus ?? 'todo';
  }
  if (index === namedStatuses.length - 1) {
    return 'done';
  }
  return previousStatus === 'review' ? 'review' : 'in_progress';
}

/** Returns a status for each of `listNames`, which are in board order. An unknown name is judged by its neighbors. */
export function guessListStatuses(listNames: string[]): TaskStatus[] {
  const namedStatuses = listNames.map(guessStatusByName);
  return namedStatuses.map((status, index) => status ?? guessStatusByOrder(namedStatuses, index));
}
