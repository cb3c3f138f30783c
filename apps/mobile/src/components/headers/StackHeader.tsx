import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function StackHeader({ title, subtitle, action }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm">
      <IconButton icon={ArrowLeft} accessibilityLabel={t('back')} onPress={() => navigation.goBack()} />
      <Column isFlexible>
        <AppText role="heading" variant="heading" align="center" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" align="center" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      <Row gap="sm" justify="flex-end" style={styles.action}>
        {action}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ action: { minWidth: MIN_TOUCH_SIZE } });
