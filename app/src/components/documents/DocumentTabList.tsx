import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common';
import { DocumentList } from './DocumentList';
import { UploadButton } from './UploadButton';
import { UploadList } from './UploadList';

/** A contact's documents. It fills a screen with `layout="list"`, and `header` scrolls with it. */
export function DocumentTabList({ contactId, header }: { contactId: string; header?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <DocumentList
      filter={{ contactId }}
      header={
        <>
          {header}
          <UploadButton target={{ linkedContactId: contactId }} variant="secondary" />
          <UploadList />
        </>
      }
      emptyState={
        <EmptyState
          icon={FileText}
          title={t('documents.empty.title')}
          message={t('documents.empty.contact')}
        />
      }
    />
  );
}
