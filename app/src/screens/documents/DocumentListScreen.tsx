import FileCheck from 'lucide-react-native/icons/file-check';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common';
import { DocumentBrowser } from '../../components/documents/DocumentBrowser';
import type { ScreenProps } from '../../navigation/routes';

const SCOPE_BY_FILTER = {
  awaitsBooking: { awaitsBooking: true },
  issued: { origin: 'issued' },
} as const;

export function DocumentListScreen({ route }: ScreenProps<'DocumentList'>) {
  const { filter } = route.params;
  const { t } = useTranslation();
  return (
    <DocumentBrowser
      title={t(`documents.lists.${filter}.title`)}
      scope={SCOPE_BY_FILTER[filter]}
      emptyState={
        <EmptyState
          icon={FileCheck}
          title={t('documents.empty.title')}
          message={t(`documents.lists.${filter}.empty`)}
        />
      }
    />
  );
}
