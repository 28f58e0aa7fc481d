import type { ErrorDefinitions } from './definitions';

export const teamErrors = {
  last_owner: [409, 'The last Owner cannot be removed, be demoted or leave.'],
  already_member: [409, 'This address already belongs to a member.'],
  invite_already_accepted: [409, 'The invite has already been accepted.'],
  team_too_large: [409, 'A team has at most {{maxSize}} members and invites.'],
  not_a_question: [409, 'Only a question can be answered.'],
} satisfies ErrorDefinitions;
