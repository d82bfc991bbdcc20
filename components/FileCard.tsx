import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { formatByteCount } from '../domain/format/formatByteCount';
import type { UploadableFile } from '../services/api/postAudioFile';
import { Card, Column, Row } from '../theme/layout';
import { Body, Caption } from '../theme/text';
import { SIZES } from '../theme/themes';
import { useScaledWidth } from '../theme/useScaledWidth';
import { Icon } from './Icon';

interface FileCardProps extends PropsWithChildren {
  /** Nothing is shown for null. */
  file: UploadableFile | null;
  /** Replaces the file's size. */
  detail?: string;
  action?: ReactNode;
}

/** A picked file's name and size, above its progress or error (`children`). */
export function FileCard({
  file,
  detail,
  action,
  children,
}: FileCardProps): ReactElement | null {
  const minWidth = useScaledWidth(SIZES.fieldMinWidth);
  if (!file) {
    return null;
  }
  return (
    <Card $padding="md" $gap="md">
      <Row $gap="sm" $justify="flex-end" $wrap>
        <Icon
          name="file-music-outline"
          color="accent"
          size={SIZES.iconMedium}
        />
        <Column $grow style={{ minWidth }}>
          <Body $weight="medium" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </Body>
          <Caption>{detail ?? formatByteCount(file.sizeBytes)}</Caption>
        </Column>
        {action}
      </Row>
      {children}
    </Card>
  );
}
