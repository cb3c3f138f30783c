import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { useUser } from '../../hooks/useUser';
import type { ProgramParamList } from './screens';

/** Renders nothing unless the user is a guidance teacher. */
export function EditProgramFooter(editorParams: ProgramParamList['ProgramEditor']): ReactNode {
  const { t } = useTranslation('program');
  const navigation = useNavigation();
  const { isGuidance } = useUser();
  if (!isGuidance) return null;
  return (
    <ScreenFooter>
      <Button
        icon={Pencil}
        label={t('editor.open')}
        onPress={() => navigation.navigate('ProgramEditor', editorParams)}
      />
    </ScreenFooter>
  );
}
