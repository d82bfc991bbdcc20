import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { Sheet } from '../../components/Sheet';
import { SkeletonRows } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { Column, Divider, Gutter } from '../../theme/layout';
import { Body, Caption } from '../../theme/text';
import { loadLicenseNotices, type LicenseNotice } from './loadLicenseNotices';

export function LicensesScreen(): ReactElement {
  const notices = useQuery({
    queryKey: ['licenseNotices'],
    queryFn: loadLicenseNotices,
  });
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);

  return (
    <Screen header={<StackHeader title="Licences" />} isScrollable={false}>
      <Gutter>
        {notices.isPending && <SkeletonRows label="Loading licences" />}
        <ErrorNotice error={notices.error} onRetry={notices.refetch} />
      </Gutter>
      {notices.data && (
        <SearchableList
          items={notices.data}
          searchLabel="Search licences"
          getSearchText={getSearchText}
          header={
            <Body $color="textSecondary">
              Instep is built with open-source software. The phone app uses
              FFmpeg under the GNU LGPL, version 2.1.
            </Body>
          }
          renderItem={notice => (
            <>
              <ListRow
                label={notice.name}
                value={notice.license}
                onPress={() => setOpenNotice(notice)}
              />
              <Divider />
            </>
          )}
        />
      )}
      {openNotice && (
        <Sheet title={openNotice.name} onClose={() => setOpenNotice(null)}>
          {/* A keyboard can scroll the sheet only when its content takes focus. */}
          <Column $gap="md" tabIndex={0}>
            {openNotice.paragraphs.map((paragraph, index) => (
              <Caption key={index} selectable>
                {paragraph}
              </Caption>
            ))}
          </Column>
        </Sheet>
      )}
    </Screen>
  );
}

function getSearchText({ name, license }: LicenseNotice): string {
  return `${name} ${license}`;
}
