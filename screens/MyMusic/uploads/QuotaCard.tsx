import type { ReactElement } from 'react';
import { ProgressBar } from '../../../components/ProgressBar';
import { StatisticRow } from '../../../components/StatisticRow';
import { formatByteCount } from '../../../domain/format/formatByteCount';
import type { UploadList } from '../../../model/upload';
import { Card } from '../../../theme/layout';

const NEARLY_FULL_FRACTION = 0.9;

export function QuotaCard({
  uploadList,
}: {
  uploadList: UploadList;
}): ReactElement {
  const { uploads, usedBytes, quotaBytes, maxUploadCount } = uploadList;
  const usedFraction = Math.max(
    uploads.length / maxUploadCount,
    usedBytes / quotaBytes,
  );
  return (
    <Card $gap="md">
      <StatisticRow
        statistics={[
          {
            value: String(uploads.length),
            label: `of ${maxUploadCount} songs`,
          },
          {
            value: formatByteCount(usedBytes),
            label: `of ${formatByteCount(quotaBytes)}`,
          },
        ]}
      />
      <ProgressBar
        label="Space used"
        fraction={usedFraction}
        color={usedFraction < NEARLY_FULL_FRACTION ? 'accent' : 'warning'}
      />
    </Card>
  );
}
