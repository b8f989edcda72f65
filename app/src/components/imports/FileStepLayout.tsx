import type { ReactElement, ReactNode } from 'react';
import type { ImportStatus } from '../../hooks/imports/useImportRequest';
import { ScrollContent } from '../layout/ScrollContent';
import { HelpCard, type HelpGuide } from './HelpCard';
import { ImportFooter } from './ImportFooter';

export interface FileStepProps {
  status: ImportStatus;
  onChooseFile: () => void;
}

interface FileStepLayoutProps extends FileStepProps {
  guides: HelpGuide[];
  children: ReactNode;
}

export function FileStepLayout({ status, onChooseFile, guides, children }: FileStepLayoutProps): ReactElement {
  return (
    <ScrollContent
      footer={<ImportFooter status={status} label="Choose file" icon="folder-open-outline" onPress={onChooseFile} />}
    >
      {children}
      <HelpCard title="Where to find the file" guides={guides} />
    </ScrollContent>
  );
}
