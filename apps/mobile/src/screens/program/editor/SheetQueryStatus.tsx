import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Skeleton } from '../../../components/states/Skeleton';
import { getErrorText } from '../../../i18n/errorText';

/** The content of a sheet whose query has no data yet. */
export function SheetQueryStatus({
  query,
}: {
  query: { error: Error | null; refetch: () => unknown };
}): ReactNode {
  const { t } = useTranslation();
  if (!query.error) return <Skeleton blocks={['rows']} />;
  return (
    <>
      <Notice tone="error" text={getErrorText(query.error)} />
      <Button variant="secondary" label={t('retry')} onPress={query.refetch} />
    </>
  );
}
