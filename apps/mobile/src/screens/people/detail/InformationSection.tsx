import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserDetail } from '@netrota/core/api/people';
import { CardList } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { joinDetails } from '../../../utils/joinDetails';
import { formatPhone } from '../formatPhone';

export function InformationSection({ user }: { user: UserDetail }): ReactNode {
  const { t } = useTranslation('people');
  const { email, phone, examTrack, studyField } = user;
  return (
    <>
      <SectionHeader title={t('detail.information')} />
      <CardList>
        <ListRow
          title={t('fields.email')}
          subtitle={email ?? t('fields.missing')}
          leading={<IconTile icon={Mail} color="blue" />}
        />
        <ListRow
          title={t('fields.phone')}
          subtitle={phone ? formatPhone(phone) : t('fields.missing')}
          leading={<IconTile icon={Phone} color="teal" />}
        />
        {examTrack && (
          <ListRow
            title={t('fields.examTrack')}
            subtitle={joinDetails(examTrack, studyField && t(`studyFields.${studyField}`))}
            leading={<IconTile icon={Target} color="pink" />}
          />
        )}
      </CardList>
    </>
  );
}
