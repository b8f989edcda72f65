import { MAX_IMPORT_MEGABYTES } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { ScreenIntro } from '../../layout/ScreenIntro';
import { FileStepLayout, type FileStepProps } from '../FileStepLayout';
import type { HelpGuide } from '../HelpCard';

const GUIDES: HelpGuide[] = [
  {
    appName: 'Trello',
    steps: [
      'Open your board at trello.com in a browser.',
      'In the board’s menu, choose “Print, export, and share”, then “Export as JSON”.',
      `Save the .json file to this phone and choose it here. It can be up to ${MAX_IMPORT_MEGABYTES} MB.`,
    ],
  },
];

export function TrelloFileStep(props: FileStepProps): ReactElement {
  return (
    <FileStepLayout {...props} guides={GUIDES}>
      <ScreenIntro
        icon="trello"
        title="Bring a board from Trello"
        message="Open cards keep their order, descriptions, due dates, checklists and comments. Nothing changes in Trello."
      />
    </FileStepLayout>
  );
}
