import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

interface PdfRowProps {
  textKey: 'progress' | 'classProgress' | 'classResults' | 'slips';
  icon: LucideIcon;
  isBusy: boolean;
  onPress: () => void;
}

export function PdfRow({ textKey, icon, isBusy, onPress }: PdfRowProps): ReactNode {
  const { t } = useTranslation('reports');
  return (
    <ListRow
      title={t(`${textKey}.title`)}
      subtitle={t(isBusy ? 'preparing' : `${textKey}.subtitle`)}
      leading={<IconTile icon={icon} color="pink" />}
      isDisabled={isBusy}
      onPress={onPress}
    />
  );
}
