import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { TabHeader } from '../../components/headers/TabHeader';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { SectionHeader } from '../../components/SectionHeader';
import { QueryView } from '../../components/states/QueryView';
import { useInstitution } from '../../hooks/queries/useInstitution';
import type { ColorName } from '../../theme/colors';
import { InstitutionCard } from './InstitutionCard';
import { InstitutionSwitches } from './InstitutionSwitches';

interface LinkRowProps {
  screenName:
    'Terms' | 'OwnTopics' | 'ReportCardImport' | 'Announcement' | 'DeliveryLog' | 'DeletionRequests';
  icon: LucideIcon;
  color: ColorName;
}

function LinkRow({ screenName, icon, color }: LinkRowProps): ReactNode {
  const { t } = useTranslation('institution');
  const navigation = useNavigation();
  return (
    <ListRow
      title={t(`links.${screenName}.title`)}
      subtitle={t(`links.${screenName}.hint`)}
      leading={<IconTile icon={icon} color={color} />}
      onPress={() => navigation.navigate(screenName)}
    />
  );
}

export function InstitutionScreen(): ReactNode {
  const { t } = useTranslation(['institution', 'common']);
  const institutionQuery = useInstitution();
  return (
    <Screen header={<TabHeader title={t('common:tabs.institution')} />}>
      <QueryView query={institutionQuery} skeleton={['summary', 'rows']}>
        {(institution) => (
          <ScreenScroll>
            <InstitutionCard institution={institution} />
            <SectionHeader title={t('sections.rules')} />
            <InstitutionSwitches institution={institution} />
            <SectionHeader title={t('sections.education')} />
            <CardList>
              <LinkRow screenName="Terms" icon={CalendarRange} color="teal" />
              <LinkRow screenName="OwnTopics" icon={BookOpen} color="pink" />
              <LinkRow screenName="ReportCardImport" icon={GraduationCap} color="violet" />
            </CardList>
            <SectionHeader title={t('sections.communication')} />
            <CardList>
              <LinkRow screenName="Announcement" icon={Megaphone} color="amber" />
              <LinkRow screenName="DeliveryLog" icon={Send} color="cyan" />
              <LinkRow screenName="DeletionRequests" icon={ShieldCheck} color="error" />
            </CardList>
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
