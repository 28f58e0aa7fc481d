import { noteEndpoints } from '@treuva/domain/contract/notes';
import type { Feature } from '../features';
import { uploadFile } from '../files/transfers';
import { bindRoutes } from '../http/route';
import { deleteNoteFileJob } from './deleteNoteFileJob';
import { createNote, replyToQuestion, updateQuestion } from './editNotes';
import { listNotes } from './queries';

export const noteFeature: Feature = {
  routes: bindRoutes(noteEndpoints, {
    listNotes,
    createNote,
    uploadNoteFile: uploadFile,
    replyToQuestion,
    updateQuestion,
  }),
  jobs: [deleteNoteFileJob],
};
