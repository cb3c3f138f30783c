import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Institution } from '@netrota/core/api/institution';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { useToday } from '../../hooks/useTurkeyClock';
import { containsDate } from './terms/containsDate';

export function InstitutionCard({ institution: { name, terms } }: { institution: Institution }): ReactNode {
  const { t } = useTranslation('institution');
  const navigation = useNavigation();
  const today = useToday();
  const currentTerm = terms.find((term) => containsDate(term, today));
  return (
    <Card variant="summary">
      <Row gap="md">
        <Column isFlexible gap="xs">
          <AppText variant="heading" color="onInverse">
            {name}
          </AppText>
          <AppText variant="caption" color="onInverseMuted">
            {currentTerm?.name ?? t('terms.noCurrentTerm')}
          </AppText>
        </Column>
        <IconButton
          icon={Pencil}
          accessibilityLabel={t('editName')}
          onPress={() => navigation.navigate('InstitutionName', { name })}
        />
      </Row>
    </Card>
  );
}
