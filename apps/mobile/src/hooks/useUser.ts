import { createContext, useContext } from 'react';
import type { Profile, StudentProfile } from '@netrota/core/api/auth';
import { useSessionStore } from '../store/sessionStore';

export const UserContext = createContext<Profile | null>(null);

export function useUser(): Profile {
  const user = useContext(UserContext);
  if (!user) throw new Error('useUser must be called in a signed-in screen');
  return user;
}

/** The signed-in student, or a parent's selected child. `null` for staff and for a parent without children. */
export function useSelectedStudent(): StudentProfile | null {
  const user = useUser();
  const selectedChildId = useSessionStore((state) => state.selectedChildId);
  if (user.role === 'student') return user;
  return user.children.find((child) => child.id === selectedChildId) ?? user.children[0] ?? null;
}
