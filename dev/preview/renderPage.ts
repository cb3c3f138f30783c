import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

export function renderPage(content: ReactNode): void {
  const container = document.createElement('div');
  container.id = 'root';
  document.body.prepend(container);
  createRoot(container).render(content);
}
