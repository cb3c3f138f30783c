import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportTarget } from '@netrota/core/domain/importFields';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { ProgressBar } from '../../../components/charts/Bars';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { Illustration } from '../../../components/states/Illustration';
import type { FileImport } from '../../../hooks/queries/useFileImport';
import { useFormatter } from '../../../hooks/useFormatter';
import { getErrorText } from '../../../i18n/errorText';
import { FileCard } from './FileCard';

const HINT_KEYS = ['layoutHint', 'matchingHint', 'repeatHint'] as const;

export interface FileStepProps {
  kind: ImportTarget['kind'] | 'answerKey';
  fileImport: Pick<FileImport<unknown>, 'progress' | 'fileError' | 'isBusy' | 'pickFile'>;
  template: { isBusy: boolean; onPress: () => void };
  onPreviewed: () => void;
}

function UploadProgress({ fileName, fraction }: { fileName: string; fraction: number }): ReactNode {
  const { t } = useTranslation('imports');
  const { formatPercent } = useFormatter();
  const percent = Math.floor(fraction * 100);
  return (
    <FileCard
      fileName={fileName}
      caption={fraction < 1 ? t('file.uploading', { percent: formatPercent(percent) }) : t('file.reading')}
    >
      <ProgressBar percent={percent} color="successBar" />
    </FileCard>
  );
}

function FileGuide({ kind }: Pick<FileStepProps, 'kind'>): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <Card gap="md">
      <Column gap="md" align="center">
        <Illustration icon={FileUp} />
        <AppText role="heading" variant="heading" align="center">
          {t(`${kind}.intro`)}
        </AppText>
      </Column>
      <Divider />
      {HINT_KEYS.map((hintKey) => (
        <Row key={hintKey} gap="sm" align="flex-start">
          <Icon icon={CircleCheck} color="success" size={18} />
          <AppText isFlexible>{t(`${kind}.${hintKey}`)}</AppText>
        </Row>
      ))}
    </Card>
  );
}

export function FileStep({ kind, fileImport, template, onPreviewed }: FileStepProps): ReactNode {
  const { t } = useTranslation('imports');
  const { progress, fileError, isBusy, pickFile } = fileImport;
  return (
    <>
      <ScreenScroll>
        <FileGuide kind={kind} />
        <Button variant="secondary" icon={Share} label={t('file.shareTemplate')} {...template} />
      </ScreenScroll>
      <ScreenFooter note={t(kind === 'results' ? 'results.limits' : 'file.limits')}>
        {progress && <UploadProgress {...progress} />}
        {fileError && <Notice tone="error" text={getErrorText(fileError)} />}
        <Button icon={FileUp} label={t('file.pick')} isBusy={isBusy} onPress={() => pickFile(onPreviewed)} />
      </ScreenFooter>
    </>
  );
}
