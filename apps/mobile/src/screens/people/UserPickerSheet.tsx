import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UserSummary } from '@netrota/core/api/people';
import { Divider } from '../../components/Card';
import { SearchField } from '../../components/forms/SearchField';
import { Notice } from '../../components/Notice';
import { Sheet, type SheetControl } from '../../components/sheets/Sheet';
import { Skeleton } from '../../components/states/Skeleton';
import { useUsers } from '../../hooks/queries/useUsers';
import { getErrorText } from '../../i18n/errorText';
import { SPACING } from '../../theme/metrics';
import { UserRow } from './UserRow';

interface UserChoicesProps {
  role: 'student' | 'parent';
  excludedUsers: UserSummary[];
  onSelect: (user: UserSummary) => void;
}

function UserChoices({ role, excludedUsers, onSelect }: UserChoicesProps): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const [search, setSearch] = useState('');
  const { data: users, error, hasNextPage, isFetching, fetchNextPage } = useUsers({ role, search });

  function loadNextPage(): void {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }

  return (
    <View style={styles.choices}>
      <SearchField value={search} onChangeText={setSearch} placeholder={t('list.searchPlaceholder')} />
      {error && <Notice tone="error" text={getErrorText(error)} />}
      {!users && !error && <Skeleton blocks={['rows']} />}
      {users && (
        <FlashList
          data={users.filter((user) => !excludedUsers.some(({ id }) => id === user.id))}
          keyExtractor={(user) => user.id}
          renderItem={({ item }) => <UserRow user={item} onPress={() => onSelect(item)} />}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={<Notice text={t(search ? 'common:noMatch' : 'common:noOptions')} />}
          onEndReached={loadNextPage}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </View>
  );
}

/** Picks a user to link. It searches on the server, because an institution can have thousands. */
export function UserPickerSheet({
  isOpen,
  onClose,
  footer,
  onSelect,
  ...choicesProps
}: SheetControl & UserChoicesProps & { footer?: ReactNode }): ReactNode {
  const { t } = useTranslation('people');

  function selectUser(user: UserSummary): void {
    onClose();
    onSelect(user);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`links.${choicesProps.role}.add`)}
      footer={footer}
      hasOwnScroll
    >
      <UserChoices {...choicesProps} onSelect={selectUser} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { height: 520, flexShrink: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
