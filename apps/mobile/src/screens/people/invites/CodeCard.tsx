import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CodePurpose, SharedCode } from '@netrota/core/api/invites';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useInstantFormatter } from '../../../hooks/useInstantFormatter';

export function CodeCard({
  purpose,
  sharedCode,
}: {
  purpose: CodePurpose;
  sharedCode: SharedCode;
}): ReactNode {
  const { t } = useTranslation('people');
  const { formatInstant } = useInstantFormatter();
  return (
    <Card variant="highlight" gap="xs">
      <AppText variant="label" align="center">
        {t(`codes.${purpose}.label`)}
      </AppText>
      <AppText variant="figure" align="center" selectable>
        {sharedCode.code}
      </AppText>
      <AppText variant="caption" align="center">
        {t('codes.expiry', { time: formatInstant(sharedCode.expiresAt) })}
      </AppText>
    </Card>
  );
}

interface CreateCodeRowProps {
  purpose: CodePurpose;
  isDisabled: boolean;
  onPress: () => void;
}

export function CreateCodeRow({ purpose, ...rowProps }: CreateCodeRowProps): ReactNode {
  const { t } = useTranslation('people');
  return (
    <ListRow
      title={t(`codes.${purpose}.create`)}
      subtitle={t('codes.createHint')}
      leading={<IconTile icon={Ticket} color="amber" />}
      {...rowProps}
    />
  );
}
