import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';

interface FileCardProps {
  fileName: string;
  caption: string;
  children?: ReactNode;
}

export function FileCard({ fileName, caption, children }: FileCardProps): ReactNode {
  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon={FileSpreadsheet} color="success" />
        <Column isFlexible>
          <AppText variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </AppText>
          <AppText variant="caption">{caption}</AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
