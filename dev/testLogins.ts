export const TEST_PASSWORD = 'netrota-dev';

export const TEST_LOGINS = {
  student: { label: 'Student (LGS)', email: 'ogrenci@example.com' },
  yksStudent: { label: 'Student (YKS)', email: 'yks@example.com' },
  parent: { label: 'Parent of both', email: 'veli@example.com' },
  teacher: { label: 'Teacher', email: 'ogretmen@example.com' },
  guidanceTeacher: { label: 'Guidance teacher', email: 'rehber@example.com' },
  admin: { label: 'Admin', email: 'yonetici@example.com' },
  emptyAdmin: { label: 'Admin (empty institution)', email: 'yeni@example.com' },
};

export type TestLoginName = keyof typeof TEST_LOGINS;

export function formatTestLogins(): string {
  const lines = Object.values(TEST_LOGINS).map(({ label, email }) => `  ${label.padEnd(28)}${email}`);
  return [`Test logins (password: ${TEST_PASSWORD})`, ...lines].join('\n');
}
