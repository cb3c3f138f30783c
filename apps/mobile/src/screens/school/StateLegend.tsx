import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { SPACING } from '../../theme/metrics';
import { ATTENDANCE_STATES, STATE_APPEARANCES, STATE_ICON_SIZE } from './attendanceAppearance';

export function StateLegend(): ReactNode {
  const { t } = useTranslation('school');
  return (
    <Row justify="center" isWrapping style={styles.legend}>
      {ATTENDANCE_STATES.map((state) => (
        <Row key={state} gap="xs">
          <Icon
            icon={STATE_APPEARANCES[state].icon}
            color={STATE_APPEARANCES[state].tone}
            size={STATE_ICON_SIZE}
          />
          <AppText variant="tiny" color="onSurfaceMuted">
            {t(`states.${state}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { columnGap: SPACING.md, rowGap: SPACING.xs } });
