import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useMailAllInvites } from '../../../hooks/queries/useInvites';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { SPACING } from '../../../theme/metrics';
import { showToast } from '../../../utils/toast';

export function MailAllCard({ count }: { count: number }): ReactNode {
  const { t } = useTranslation('people');
  const sheet = useDisclosure();
  const mailAllInvites = useMailAllInvites();
  return (
    <Card gap="sm" style={styles.card}>
      <ListRow
        title={t('invites.withEmail', { count })}
        subtitle={t('invites.withEmailHint')}
        leading={<IconTile icon={Mail} color="blue" />}
      />
      <Button
        icon={Send}
        label={t('invites.mailAll')}
        isBusy={mailAllInvites.isPending}
        onPress={sheet.onOpen}
      />
      <ConfirmSheet
        {...sheet}
        title={t('invites.mailAll')}
        message={t('invites.mailAllMessage', { count })}
        confirmLabel={t('invites.send')}
        onConfirm={() => mailAllInvites.mutate({}, { onSuccess: () => showToast(t('invites.mailsQueued')) })}
      />
    </Card>
  );
}

export function ShareInTurnCard({ count }: { count: number }): ReactNode {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  return (
    <Card gap="sm" style={styles.card}>
      <ListRow
        title={t('invites.withoutEmail', { count })}
        subtitle={t('invites.withoutEmailHint')}
        leading={<IconTile icon={Smartphone} color="teal" />}
      />
      <Button
        variant="secondary"
        icon={Share2}
        label={t('invites.shareInTurn')}
        onPress={() => navigation.navigate('InviteSteps')}
      />
    </Card>
  );
}

// The row at the top of a card has its own padding.
const styles = StyleSheet.create({ card: { paddingTop: SPACING.xs } });
