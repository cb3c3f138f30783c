import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import {
  userFieldsSchema,
  userSummarySchema,
  type UserDetail,
  type UserSummary,
} from '@netrota/core/api/people';
import { USER_ROLES } from '@netrota/core/domain/users';
import { formatPhone } from '../formatPhone';

export const userFormSchema = userFieldsSchema.extend({
  role: z.enum(USER_ROLES),
  email: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(userFieldsSchema.shape.email),
  children: z.array(userSummarySchema),
});

type UserFormValues = z.input<typeof userFormSchema>;
export type UserFormControl = UseFormReturn<UserFormValues, unknown, z.output<typeof userFormSchema>>;

export interface NewUserPreset {
  classId?: string;
  child?: UserSummary;
}

export function createNewUserValues({ classId, child }: NewUserPreset): UserFormValues {
  return {
    role: child ? 'parent' : 'student',
    fullName: '',
    email: '',
    phone: '',
    locale: 'tr',
    isGuidance: false,
    classId: classId ?? null,
    studentNumber: '',
    examTrack: classId ? null : 'LGS',
    studyField: null,
    children: child ? [child] : [],
  };
}

export function createStoredUserValues(user: UserDetail): UserFormValues {
  return {
    ...user,
    email: user.email ?? '',
    phone: formatPhone(user.phone ?? ''),
    studentNumber: user.studentNumber ?? '',
    children: [],
  };
}
