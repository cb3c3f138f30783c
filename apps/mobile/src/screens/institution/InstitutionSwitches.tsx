import BellRing from 'lucide-react-native/icons/bell-ring';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Institution } from '@netrota/core/api/institution';
import { CardList } from '../../components/Card';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { IconTile } from '../../components/IconTile';
import { useUpdateInstitution } from '../../hooks/queries/useInstitution';
import { showToast } from '../../utils/toast';

const SWITCHES = [
  { name: 'messagingAllowed', icon: BellRing, color: 'amber' },
  { name: 'whatsappAllowed', icon: MessageCircle, color: 'success' },
  { name: 'attendanceApprovalRequired', icon: ClipboardCheck, color: 'blue' },
] as const;

function InstitutionSwitch({
  name,
  icon,
  color,
  institution,
}: (typeof SWITCHES)[number] & { institution: Institution }): ReactNode {
  const { t } = useTranslation(['institution', 'common']);
  const { mutate, isPending, variables } = useUpdateInstitution();
  const pendingValue = isPending ? variables.body?.[name] : undefined;
  return (
    <SwitchRow
      title={t(`switches.${name}.title`)}
      subtitle={t(`switches.${name}.hint`)}
      leading={<IconTile icon={icon} color={color} />}
      value={pendingValue ?? institution[name]}
      isDisabled={isPending}
      onChange={(value) =>
        mutate({ body: { [name]: value } }, { onSuccess: () => showToast(t('common:saved')) })
      }
    />
  );
}

export function InstitutionSwitches({ institution }: { institution: Institution }): ReactNode {
  return (
    <CardList>
      {SWITCHES.map((definition) => (
        <InstitutionSwitch key={definition.name} {...definition} institution={institution} />
      ))}
    </CardList>
  );
}
