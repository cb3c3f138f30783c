import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

/** The id of the row that a form creates. It is stable, so a retried request makes no duplicate. */
export function useClientId(): string {
  const [id] = useState(() => generateUuid());
  return id;
}
