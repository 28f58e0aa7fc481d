import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import { FileViewerScreen } from './FileViewerScreen';

export type FileRoutes = {
  FileViewer: { fileId: string; title: string };
};

export const fileScreens: ScreenDefinitions<FileRoutes> = {
  FileViewer: { component: FileViewerScreen },
};
