import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { PriorityList } from '../../components/PriorityList';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { SectionHeader } from '../../components/SectionHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { usePriorities } from '../../hooks/queries/usePriorities';
import { useUser } from '../../hooks/useUser';

/** Without a language model, the study priorities still say what to study. */
export function CoachNotConfigured(): ReactNode {
  const { t } = useTranslation('coach');
  const user = useUser();
  const prioritiesQuery = usePriorities(user.id);
  const title = t('notConfigured.title');
  const message = t('notConfigured.message');
  return (
    <QueryView query={prioritiesQuery} skeleton={['rows']}>
      {({ items }) => (
        <ScreenScroll>
          {items.length === 0 ? (
            <EmptyState icon={Sparkles} title={title} message={message} />
          ) : (
            <>
              <CardList>
                <ListRow
                  title={title}
                  subtitle={message}
                  leading={<IconTile icon={Sparkles} color="highlight" />}
                />
              </CardList>
              <SectionHeader title={t('notConfigured.priorities')} />
              <PriorityList studentId={user.id} priorities={items} />
            </>
          )}
        </ScreenScroll>
      )}
    </QueryView>
  );
}
