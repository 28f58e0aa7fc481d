import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import { DocumentDetailScreen } from './DocumentDetailScreen';
import { DocumentFolderScreen } from './DocumentFolderScreen';
import { DocumentListScreen } from './DocumentListScreen';

export type DocumentRoutes = {
  DocumentDetail: { documentId: string };
  DocumentFolder: { folderId: string };
  DocumentList: { filter: 'awaitsBooking' | 'issued' };
};

export const documentScreens: ScreenDefinitions<DocumentRoutes> = {
  DocumentDetail: { component: DocumentDetailScreen },
  DocumentFolder: { component: DocumentFolderScreen },
  DocumentList: { component: DocumentListScreen },
};
