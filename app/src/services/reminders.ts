import { baseService, defineMutation, defineQuery, defineTransientQuery } from './baseService';

const reminderService = baseService.injectEndpoints({
  endpoints: build => ({
    previewReminder: defineTransientQuery(build, 'previewReminder'),
    sendReminder: defineMutation(build, 'sendReminder'),
    listDueReminders: defineQuery(build, 'listDueReminders'),
    sendReminders: defineMutation(build, 'sendReminders'),
    waiveFees: defineMutation(build, 'waiveFees'),
  }),
});

export const {
  usePreviewReminderQuery,
  useSendReminderMutation,
  useListDueRemindersQuery,
  useSendRemindersMutation,
  useWaiveFeesMutation,
} = reminderService;
