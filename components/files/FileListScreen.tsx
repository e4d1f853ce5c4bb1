import type { ReactElement, ReactNode } from 'react';

import { ALL_CLEAR_ICON, LIST_ICONS } from '@/components/icons';
import { RescanButton, ScanStatus } from '@/components/scan/ScanStatus';
import { Footnote, Section } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/Screen';
import { useFileList } from '@/hooks/useFileList';
import { useFileSelection } from '@/hooks/useFileSelection';
import { useScanResults } from '@/hooks/useScan';
import type { PartName } from '@/services/categories/fileClass';
import { LIST_LENGTH } from '@/services/categories/listRules';
import type { ListId } from '@/types/storage';

import { FileRow } from './FileRow';
import { FileSelectionBar } from './FileSelectionBar';

interface Props {
  id: ListId;
  part?: PartName | null;
  /** Over the list. */
  children: ReactNode;
}

/** The largest files of a category or a suggestion, with nothing ticked at first. */
export function FileListScreen({ id, part = null, children }: Props): ReactElement {
  const files = useFileList(id, part);
  const { snapshot } = useScanResults();
  const selection = useFileSelection();

  return (
    <ListScreen
      title={LIST_ICONS[id].title}
      action={<RescanButton />}
      footer={selection.files.length > 0 && <FileSelectionBar selection={selection} />}
      items={files ?? []}
      keyOf={file => file.path}
      renderRow={file => <FileRow file={file} selection={selection} />}
      below={
        files?.length === LIST_LENGTH && (
          <Footnote>
            These are the {LIST_LENGTH} largest. Delete some, and the next ones appear.
          </Footnote>
        )
      }
    >
      {children}
      <Section label={part ? `Largest files: ${part.label}` : 'Largest files'}>
        <ScanStatus isEmpty={!files} />
        {files?.length === 0 && (
          <EmptyState
            icon={ALL_CLEAR_ICON}
            title="No files here"
            body={
              snapshot?.showHidden
                ? 'The scan found none.'
                : 'The scan found none. Hidden files are listed only with Show hidden files on.'
            }
          />
        )}
      </Section>
    </ListScreen>
  );
}
