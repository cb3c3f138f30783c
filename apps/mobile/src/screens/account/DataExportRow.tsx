import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useDataExport } from '../../hooks/queries/useAccount';
import { useToday } from '../../hooks/useTurkeyClock';

export function DataExportRow(): ReactNode {
  const { t } = useTranslation('account');
  const today = useToday();
  const dataExport = useDataExport();
  return (
    <ListRow
      title={t('export.title')}
      subtitle={t(dataExport.isPending ? 'export.preparing' : 'export.subtitle')}
      leading={<IconTile icon={Download} color="blue" />}
      isDisabled={dataExport.isPending}
      onPress={() => dataExport.mutate({ fileName: t('export.fileName', { date: today }) })}
    />
  );
}
