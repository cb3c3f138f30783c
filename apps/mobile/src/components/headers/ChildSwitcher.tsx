import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSelectedStudent, useUser } from '../../hooks/useUser';
import { selectChild } from '../../store/sessionStore';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { joinDetails } from '../../utils/joinDetails';
import { Avatar } from '../Avatar';
import { PressableScale } from '../PressableScale';
import { SelectSheet } from '../sheets/SelectSheet';

/** A header area that opens the list of children. It is inert for a user with fewer than two. */
export function ChildSwitcher({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const student = useSelectedStudent();
  const sheet = useDisclosure();
  if (!student || user.children.length < 2) return <View style={[styles.area, style]}>{children}</View>;

  const options = user.children.map((child) => ({
    value: child.id,
    label: child.fullName,
    description: joinDetails(child.className, child.examTrack),
    leading: <Avatar name={child.fullName} />,
  }));
  return (
    <>
      <PressableScale
        aria-label={`${t('children.switch')}: ${student.fullName}`}
        onPress={sheet.onOpen}
        style={[styles.area, style]}
      >
        {children}
      </PressableScale>
      <SelectSheet
        {...sheet}
        title={t('children.switch')}
        options={options}
        value={student.id}
        onChange={selectChild}
      />
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
