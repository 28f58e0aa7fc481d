import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type DocumentRoutes = {
  DocumentDetail: { documentId: string };
};

export const documentScreens: ScreenDefinitions<DocumentRoutes> = {};
