import { assertImageSize } from './imageDecoding';
import { renderPreview } from './renderPreview';

export const fileTasks = { assertImageSize, renderPreview };
