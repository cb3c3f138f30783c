import { z } from 'zod';
import { USER_ROLES } from '../domain/users';
import { defineRoute } from './route';
import {
  clientIdSchema,
  createdSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
} from './schemas';

const MAX_BODY_LENGTH = 1000;

/** Each field narrows the audience; without either, it is the whole institution. */
const audienceSchema = z.object({ role: z.enum(USER_ROLES).optional(), classId: idSchema.optional() });
export type AnnouncementAudience = z.output<typeof audienceSchema>;

export const announcementTextSchema = z.object({
  title: nameSchema,
  body: createTextSchema(MAX_BODY_LENGTH),
});

const newAnnouncementSchema = announcementTextSchema.extend({ ...audienceSchema.shape, id: clientIdSchema });
export type NewAnnouncement = z.output<typeof newAnnouncementSchema>;

const announcementSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  role: z.enum(USER_ROLES).nullable(),
  className: z.string().nullable(),
  recipientCount: z.number(),
  readCount: z.number(),
  createdAt: z.string(),
});
export type Announcement = z.output<typeof announcementSchema>;

export const announcementRoutes = {
  listAnnouncements: defineRoute({
    method: 'GET',
    path: '/announcements',
    summary: 'List the announcements with their read counts, newest first',
    access: ['admin'],
    query: pageQuerySchema,
    response: createPageSchema(announcementSchema),
  }),
  countRecipients: defineRoute({
    method: 'GET',
    path: '/announcements/recipient-count',
    summary: 'Count the users that an announcement would reach',
    access: ['admin'],
    query: audienceSchema,
    response: z.object({ recipientCount: z.number() }),
  }),
  sendAnnouncement: defineRoute({
    method: 'POST',
    path: '/announcements',
    summary: 'Send a general notification to the institution, a role, a class, or a role within a class',
    access: ['admin'],
    body: newAnnouncementSchema,
    response: createdSchema,
  }),
  deleteAnnouncement: defineRoute({
    method: 'DELETE',
    path: '/announcements/:announcementId',
    summary: "Delete an announcement and its recipients' notifications",
    access: ['admin'],
    params: z.object({ announcementId: idSchema }),
  }),
};
