import { baseService, defineList, defineMutation, defineUpload } from './baseService';

const noteService = baseService.injectEndpoints({
  endpoints: build => ({
    listNotes: defineList(build, 'listNotes'),
    createNote: defineMutation(build, 'createNote'),
    uploadNoteFile: defineUpload(build, 'uploadNoteFile', { changesRecords: false }),
    replyToQuestion: defineMutation(build, 'replyToQuestion'),
    updateQuestion: defineMutation(build, 'updateQuestion'),
  }),
});

export const {
  useListNotesInfiniteQuery,
  useCreateNoteMutation,
  useUploadNoteFileMutation,
  useReplyToQuestionMutation,
  useUpdateQuestionMutation,
} = noteService;
