import Bell from 'lucide-react-native/icons/bell';
import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StackHeader } from '../../components/headers/StackHeader';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/screen/Screen';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { useUser } from '../../hooks/useUser';

const SECTIONS = [
  { name: 'stored', icon: Database, color: 'blue' },
  { name: 'readers', icon: Eye, color: 'teal' },
  { name: 'coach', icon: Sparkles, color: 'violet' },
  { name: 'messages', icon: Bell, color: 'amber' },
  { name: 'phone', icon: Smartphone, color: 'cyan' },
  { name: 'rights', icon: Scale, color: 'pink' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { institutionName } = useUser();
  return (
    <Screen header={<StackHeader title={t('privacy.title')} subtitle={institutionName} />}>
      <ScreenScroll>
        <Card variant="summary" gap="md">
          <Row gap="md">
            <IconTile icon={ShieldCheck} color="highlight" />
            <AppText role="heading" variant="heading" color="onInverse">
              {t('privacy.summary.title')}
            </AppText>
          </Row>
          <AppText color="onInverseMuted">{t('privacy.summary.text')}</AppText>
        </Card>
        {SECTIONS.map(({ name, icon, color }) => (
          <Card key={name} gap="md">
            <Row gap="md">
              <IconTile icon={icon} color={color} />
              <AppText role="heading" variant="heading">
                {t(`privacy.${name}.title`)}
              </AppText>
            </Row>
            <AppText variant="paragraph" color="onSurfaceMuted">
              {t(`privacy.${name}.text`)}
            </AppText>
          </Card>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
