import { z } from 'zod';
import * as field from '../fields';
import { STAGE_IDS } from '../stages';
import { defineCollection } from './defineCollection';

export const projects = defineCollection({
  readers: 'assignees',
  serverTimeFields: ['deletedAt'],
  memberIdFields: ['assigneeIds'],
  groups: {
    title: { title: field.requiredText(120, 'Give the job a title.') },
    site: {
      address: field.optionalText(300),
      lat: z.number().min(-90).max(90),
      lng: z.number().min(-180).max(180),
    },
    // Assignees cannot read participants, so the project carries the client's contact details.
    client: {
      clientId: field.recordId,
      clientName: field.personName,
      clientPhone: field.phoneNumber,
      clientEmail: field.optionalEmailAddress,
    },
    schedule: { startDate: field.dateString, dueDate: field.optional(field.dateString) },
    description: { description: field.optionalText(4000) },
    access: { accessNotes: field.optionalText(2000) },
    stage: { stage: z.enum(STAGE_IDS).default('quoting') },
    team: { assigneeIds: z.array(field.recordId).max(100).default([]) },
    deletion: {
      deleted: z.boolean().default(false),
      deletedAt: field.optional(field.epochMilliseconds),
    },
  },
});

/** One user's latest status for a task or checklist item, keyed by `{recordId}_{uid}`. */
export const statusUpdates = defineCollection({
  readers: 'assignees',
  isProjectChild: true,
  isDeletable: false,
  fixedFields: { projectId: field.recordId, recordId: field.recordId },
  groups: {
    status: { status: z.enum(['todo', 'doing', 'done']), changedAt: field.epochMilliseconds },
    start: { startedAt: field.optional(field.epochMilliseconds) },
  },
});
