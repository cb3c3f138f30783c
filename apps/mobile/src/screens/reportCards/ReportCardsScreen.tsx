import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { StackHeader } from '../../components/headers/StackHeader';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { useReportCards } from '../../hooks/queries/useReportCards';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/routes';
import { AverageScoreCard } from './AverageScoreCard';
import { GradeList } from './GradeList';

export function ReportCardsScreen({ route, navigation }: ScreenProps<'ReportCards'>): ReactNode {
  const { t } = useTranslation('reportCards');
  const { termId, ...student } = route.params;
  const isAdmin = useUser().role === 'admin';
  const cardsQuery = useReportCards(student.studentId);
  const existingCards = cardsQuery.data;
  const cards = existingCards?.items ?? [];
  const selectedCard = cards.find((card) => card.termId === termId) ?? cards[0];
  const previousCard = selectedCard && cards[cards.indexOf(selectedCard) + 1];
  const addCard =
    isAdmin && existingCards
      ? (): void => navigation.navigate('NewReportCard', { ...student, existingCards })
      : undefined;

  const header = (
    <>
      <StackHeader
        title={t('title')}
        subtitle={student.studentName}
        action={
          addCard && (
            <IconButton variant="primary" icon={Plus} accessibilityLabel={t('add')} onPress={addCard} />
          )
        }
      />
      {cards.length > 1 && (
        <ChipGroup
          options={cards.map((card) => ({ value: card.termId, label: card.term }))}
          value={selectedCard?.termId ?? null}
          onChange={(value) => navigation.setParams({ termId: value })}
        />
      )}
    </>
  );
  const content = selectedCard ? (
    <>
      <AverageScoreCard card={selectedCard} previousCard={previousCard} />
      <GradeList grades={selectedCard.grades} previousGrades={previousCard?.grades ?? []} />
    </>
  ) : (
    <EmptyState
      icon={GraduationCap}
      title={t('empty.title')}
      message={t(isAdmin ? 'empty.adminMessage' : 'empty.message')}
      action={addCard && { label: t('add'), icon: Plus, onPress: addCard }}
    />
  );

  return (
    <Screen header={header}>
      <QueryView query={cardsQuery} skeleton={['summary', 'rows']}>
        {() => <ScreenScroll>{content}</ScreenScroll>}
      </QueryView>
      {isAdmin && selectedCard && (
        <ScreenFooter>
          <Button
            icon={Pencil}
            label={t('edit')}
            onPress={() => navigation.navigate('EditReportCard', { ...student, card: selectedCard })}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
